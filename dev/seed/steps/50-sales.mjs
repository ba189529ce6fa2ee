import { addMonths, format } from 'date-fns';
import { FEATURED_SALES, PRODUCTS, SALE_TITLES, TERMS } from '../data/sales.mjs';
import { getDate, getInstant, skipWeekend } from '../dates.mjs';

const CLOSED_SALE_COUNT = 96;
const OPEN_SALE_COUNT = 27;
const OPEN_STAGES = ['lead', 'proposal', 'negotiation'];
const PROBABILITIES = { lead: [10, 20, 25], proposal: [40, 50], negotiation: [70, 80] };
const MONTHLY_TARGETS = { sanne: '48000', daan: '36000', manager: '12000' };

const getMorning = (dayOffset) => getInstant(dayOffset, '00:30');

async function createLists(context) {
  const { clients } = context;
  context.products = await context.createRecords(
    'products',
    PRODUCTS.map(([name, unit, unitPrice, taxRate, description]) => ({
      name,
      unit,
      unitPrice,
      taxRate,
      description,
    })),
  );
  await context.createRecords('exchange-rates', [
    { currency: 'GBP', rate: '1.17' },
    { currency: 'USD', rate: '0.92' },
  ]);
  const months = Array.from({ length: 18 }, (_, index) => addMonths(new Date(), index - 6));
  await context.createRecords(
    'sales-targets',
    months.flatMap((month) =>
      Object.entries(MONTHLY_TARGETS).map(([key, amount]) => ({
        month: format(month, 'yyyy-MM-01'),
        userId: clients[key].user.id,
        amount,
      })),
    ),
  );
}

function buildRoutineSale(context, random, openedDay) {
  const { sanne, daan, manager } = context.clients;
  const employment = random.pickItem(context.employments.filter(({ endDate }) => !endDate));
  return {
    title: random.pickItem(SALE_TITLES),
    organizationId: employment.organizationId,
    contactId: employment.contactId,
    ownerId: random.pickItem([sanne, sanne, daan, daan, manager]).user.id,
    amount: String(random.getInteger(30, 320) * 100),
    openedAt: getMorning(openedDay),
  };
}

/** Creates a lead, then applies `steps`, which are spread evenly from its opening to `lastDay`. */
async function createSaleWithHistory(context, fields, steps, openedDay, lastDay) {
  const client = context.getClient(fields.ownerId);
  let sale = await client.createRecord('sales', fields);
  for (const [index, step] of steps.entries()) {
    const day = Math.round(openedDay + ((lastDay - openedDay) * (index + 1)) / steps.length);
    sale = await client.updateRecord('sales', sale, { ...step, stageChangedAt: getMorning(day) });
  }
  return sale;
}

function createClosedSale(context, random, index, lostReasons) {
  const closedDay = -Math.floor((index * 365) / CLOSED_SALE_COUNT);
  const openedDay = closedDay - random.getInteger(18, 95);
  const isWon = (index * 5) % 7 < 4;
  const passedStages = OPEN_STAGES.slice(1, isWon ? 3 : random.getInteger(1, 3));
  const outcome = isWon
    ? { stage: 'won' }
    : { stage: 'lost', lostReason: random.pickItem(lostReasons) };
  const fields = {
    ...buildRoutineSale(context, random, openedDay),
    expectedClose: getDate(closedDay),
  };
  const steps = [...passedStages.map((stage) => ({ stage })), outcome];
  return createSaleWithHistory(context, fields, steps, openedDay, closedDay);
}

function createOpenSale(context, random, index) {
  const stage = ['lead', 'lead', 'lead', 'proposal', 'lead', 'negotiation', 'proposal'][index % 7];
  const openedDay = -random.getInteger(1, stage === 'lead' ? 28 : 45);
  const fields = {
    ...buildRoutineSale(context, random, openedDay),
    probability: random.pickItem(PROBABILITIES[stage]),
    expectedClose: getDate(
      stage === 'lead' ? random.getInteger(45, 165) : random.getInteger(30, 100),
    ),
    followUpDate: random.getBoolean(0.9) ? getDate(skipWeekend(random.getInteger(3, 21))) : null,
  };
  const steps = OPEN_STAGES.slice(1, OPEN_STAGES.indexOf(stage) + 1).map((next) => ({
    stage: next,
  }));
  return createSaleWithHistory(context, fields, steps, openedDay, Math.round(openedDay / 4));
}

function buildLine(context, [productName, quantity, discountPercent]) {
  const { name, description, unit, unitPrice, taxRate } = context.products.find(
    (product) => product.name === productName,
  );
  return { name, description, unit, unitPrice, taxRate, quantity, discountPercent };
}

async function createFeaturedSale(context, definition) {
  const { sanne } = context.clients;
  const { title, stage, amount = '20000', currency, probability, notes, openedDay } = definition;
  const { closeDay, followUpDay, sentDay, lines } = definition;
  const contact = context.findContact(definition.contact);
  const followUpDate = followUpDay === undefined ? null : getDate(followUpDay);
  const fields = {
    title,
    amount,
    currency,
    probability,
    notes,
    followUpDate,
    organizationId: context.findEmployerId(contact),
    contactId: contact.id,
    ownerId: sanne.user.id,
    openedAt: getMorning(openedDay),
    expectedClose: getDate(closeDay),
  };
  const sale = await createSaleWithHistory(
    context,
    fields,
    stage ? [{ stage }] : [],
    openedDay,
    -9,
  );

  if (lines) {
    const draft = await sanne.createRecord('proposals', {
      saleId: sale.id,
      introduction: `Dear ${contact.firstName},\n\nThank you for your time. As promised, here is our proposal.`,
      terms: TERMS,
      lines: lines.map((line) => buildLine(context, line)),
    });
    if (sentDay !== undefined) {
      await sanne.post(`/proposals/${draft.id}/mark-sent`, {
        sentAt: getMorning(sentDay),
        followUpDate,
      });
    }
  }
  return sale;
}

/** Links each featured contact's recent activities, except where that would hide a flag. */
async function linkActivities(context, featuredSales) {
  for (const sale of featuredSales.filter(({ followUpDate }) => followUpDate)) {
    const activities = context.activities.filter(
      ({ contactId, startAt }) => contactId === sale.contactId && startAt >= sale.openedAt,
    );
    for (const activity of activities) {
      await context.clients.admin.updateRecord('activities', activity, { saleId: sale.id });
    }
  }
}

function createSaleWithDepartedContact(context) {
  const [employment] = context.employments
    .filter(({ endDate }) => endDate && endDate < getDate(0))
    .sort((first, second) => second.endDate.localeCompare(first.endDate));
  return context.clients.sanne.createRecord('sales', {
    title: 'Gateway replacement',
    organizationId: employment.organizationId,
    contactId: employment.contactId,
    amount: '18000',
    probability: 20,
    openedAt: getMorning(-64),
    expectedClose: getDate(40),
  });
}

export async function seed(context, random) {
  await createLists(context);
  const reasons = (await context.clients.admin.listRecords('lost-reasons'))
    .map(({ name }) => name)
    .sort();
  const featuredSales = [];
  for (const definition of FEATURED_SALES) {
    featuredSales.push(await createFeaturedSale(context, definition));
  }
  await linkActivities(context, featuredSales);
  await context.createRecords(
    'sale-participants',
    [
      ['Mira Okafor', 'decision_maker'],
      ['Amir Rahimi', 'champion'],
      ['Maja Brandt', 'budget_holder'],
    ].map(([name, role]) => ({
      saleId: featuredSales[0].id,
      contactId: context.findContact(name).id,
      role,
    })),
  );

  await Promise.all([
    createSaleWithDepartedContact(context),
    ...Array.from({ length: OPEN_SALE_COUNT }, (_, index) =>
      createOpenSale(context, random, index),
    ),
    ...Array.from({ length: CLOSED_SALE_COUNT }, (_, index) =>
      createClosedSale(context, random, index, [...reasons, 'Price', 'Price']),
    ),
  ]);
  context.sales = await context.clients.admin.listRecords('sales');
}
