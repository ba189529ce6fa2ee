// Converts between a sale and the values of its editor.
import { pickFormValues } from '../../components';
import { toDateString } from '../../utils/format';
import { formatDecimalInput } from '../../utils/moneyFormat';
import { shiftDate, toInstantOnDate } from './rules/dates';
import { buildStageChange, isOpenStage, STAGE_DETAILS } from './rules/stages';

const DEFAULT_DAYS_TO_CLOSE = 30;

/** `source` is the sale, or the initial values of a new one. */
export function toSaleFormValues(source, { ownerId, currency, today }) {
  const emptyValues = {
    title: '',
    organizationId: null,
    contactId: null,
    currency,
    stage: 'lead',
    expectedClose: shiftDate(today, DEFAULT_DAYS_TO_CLOSE),
    followUpDate: null,
    ownerId,
    notes: '',
  };
  return {
    ...pickFormValues(emptyValues, source),
    amount: source?.amount ? formatDecimalInput(source.amount) : '',
    probability: String(source?.probability ?? STAGE_DETAILS.lead.probability),
    closedOn: source?.closedAt ? toDateString(source.closedAt) : today,
    lostReason: source?.stage === 'lost' ? source.lostReason : null,
  };
}

/** Returns the fields to save for `sale`, which is null for a new one. */
export function toSaleFields(sale, { closedOn, lostReason, ...values }, now) {
  const { stage } = values;
  const nowInstant = now.toISOString();
  const keepsClosingDate = Boolean(sale?.closedAt) && toDateString(sale.closedAt) === closedOn;
  const closedAt = keepsClosingDate ? sale.closedAt : toInstantOnDate(closedOn, now);
  const fields = {
    ...values,
    closedAt: isOpenStage(stage) ? null : closedAt,
    lostReason: stage === 'lost' ? lostReason : '',
  };

  if (!sale) {
    return { ...fields, openedAt: nowInstant, stageChangedAt: nowInstant };
  }
  return stage === sale.stage
    ? fields
    : { ...buildStageChange(sale, stage, { now: nowInstant }), ...fields };
}
