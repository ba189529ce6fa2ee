import { foldText } from '../../utils/foldText';
import { formatCount, formatMonthYear } from '../../utils/format';
import { calculateTotals } from '../../utils/money';
import { formatDecimal, formatMoney } from '../../utils/moneyFormat';
import { PARTICIPANT_ROLE_LABELS } from './rules/participantRoles';
import { STATUS_BADGES } from './rules/proposals';
import { isOpenStage, STAGE_DETAILS } from './rules/stages';

const formatPercentField = (value) => `${formatDecimal(value)}%`;
const formatDecimalField = (value) => formatDecimal(value);

const salesEntity = {
  name: 'sales',
  noun: 'sale',
  icon: 'chart-timeline-variant',
  editorRoute: 'SaleEditor',
  getTitle: (sale) => sale.title,
  defaults: {
    contactId: null,
    stage: 'lead',
    probability: STAGE_DETAILS.lead.probability,
    openProbability: 50,
    followUpDate: null,
    proposalSentAt: null,
    validUntil: null,
    closedAt: null,
    lostReason: '',
    notes: '',
    exchangeRate: null,
    stageHistory: [],
  },
  fields: {
    title: { label: 'Title' },
    organizationId: { label: 'Organization', entity: 'organizations' },
    contactId: { label: 'Contact', entity: 'contacts' },
    amount: { label: 'Amount', format: (amount, sale) => formatMoney(amount, sale.currency) },
    currency: { label: 'Currency' },
    stage: { label: 'Stage', format: (stage) => STAGE_DETAILS[stage].label },
    probability: { label: 'Probability', format: formatPercentField },
    expectedClose: { label: 'Expected close', type: 'date' },
    followUpDate: { label: 'Follow-up', type: 'date' },
    proposalSentAt: { label: 'Proposal sent', type: 'instant' },
    validUntil: { label: 'Valid until', type: 'date' },
    closedAt: { label: 'Closed', type: 'instant' },
    lostReason: { label: 'Lost because' },
    ownerId: { label: 'Owner', entity: 'users' },
    notes: { label: 'Notes' },
  },
  deriveFields: (sale) => ({
    sortKey: foldText(sale.title),
    exchangeRate: isOpenStage(sale.stage) ? null : sale.exchangeRate,
  }),
};

const saleParticipantsEntity = {
  name: 'sale-participants',
  noun: 'person involved',
  icon: 'account-star-outline',
  getTitle: (participant) => PARTICIPANT_ROLE_LABELS[participant.role],
  fields: {
    saleId: { label: 'Sale', entity: 'sales' },
    contactId: { label: 'Contact', entity: 'contacts' },
    role: { label: 'Role', format: (role) => PARTICIPANT_ROLE_LABELS[role] },
  },
};

function summarizeLines(lines, { currency }) {
  const { subtotal } = calculateTotals(lines, currency);
  return `${formatCount(lines.length, 'line')}, ${formatMoney(subtotal, currency)}`;
}

const proposalsEntity = {
  name: 'proposals',
  noun: 'proposal',
  icon: 'file-document-outline',
  editorRoute: 'ProposalEditor',
  getTitle: (proposal) => (proposal.number ? `Proposal ${proposal.number}` : 'New proposal'),
  // The server assigns the number and the version.
  defaults: {
    number: '',
    version: null,
    status: 'draft',
    introduction: '',
    terms: '',
    validUntil: null,
    sentAt: null,
    documentId: null,
  },
  fields: {
    saleId: { label: 'Sale', entity: 'sales' },
    status: { label: 'Status', format: (status) => STATUS_BADGES[status].label },
    lines: { label: 'Lines', format: summarizeLines },
    currency: { label: 'Currency' },
    introduction: { label: 'Introduction' },
    terms: { label: 'Terms' },
    validUntil: { label: 'Valid until', type: 'date' },
  },
  deriveFields({ lines, currency }) {
    const { subtotal, total } = calculateTotals(lines, currency);
    return { subtotal, total };
  },
};

const productsEntity = {
  name: 'products',
  noun: 'product',
  icon: 'package-variant-closed',
  editorRoute: 'ProductEditor',
  getTitle: (product) => product.name,
  defaults: { description: '', unit: '', taxRate: '0' },
  fields: {
    name: { label: 'Name' },
    description: { label: 'Description' },
    unit: { label: 'Unit' },
    unitPrice: { label: 'Price', format: formatDecimalField },
    taxRate: { label: 'Tax', format: formatPercentField },
  },
};

const lostReasonsEntity = {
  name: 'lost-reasons',
  noun: 'lost reason',
  icon: 'close-circle-outline',
  getTitle: (reason) => reason.name,
  fields: { name: { label: 'Reason' } },
};

const exchangeRatesEntity = {
  name: 'exchange-rates',
  noun: 'exchange rate',
  icon: 'swap-horizontal',
  getTitle: (exchangeRate) => `${exchangeRate.currency} rate`,
  fields: { currency: { label: 'Currency' }, rate: { label: 'Rate', format: formatDecimalField } },
};

const salesTargetsEntity = {
  name: 'sales-targets',
  noun: 'target',
  icon: 'bullseye-arrow',
  getTitle: (target) => `Target for ${formatMonthYear(target.month)}`,
  defaults: { userId: null },
  fields: {
    userId: { label: 'For', entity: 'users' },
    amount: { label: 'Target', format: formatDecimalField },
  },
};

export const salesEntities = [
  exchangeRatesEntity,
  lostReasonsEntity,
  salesEntity,
  saleParticipantsEntity,
  productsEntity,
  proposalsEntity,
  salesTargetsEntity,
];
