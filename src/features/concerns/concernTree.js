import { groupBy } from '../../utils/groupBy';
import { convertMoney, sumMoney } from '../../utils/money';

const MAX_RISKY_CONTACT_COUNT = 1;

/** Open sales that depend on one person, or on nobody, are at risk. */
export function isCoverageAtRisk({ openSaleCount, contactCount }) {
  return openSaleCount > 0 && contactCount <= MAX_RISKY_CONTACT_COUNT;
}

/** Returns `{currency, amount}` per currency: the base currency, then each one without a rate. */
function sumSales(sales, baseCurrency) {
  const converted = sales.map(({ amount, currency, rate }) =>
    currency === baseCurrency || rate === null
      ? { amount, currency }
      : { amount: convertMoney(amount, rate, baseCurrency), currency: baseCurrency },
  );
  const salesByCurrency = groupBy(converted, (sale) => sale.currency);
  return [...new Set([baseCurrency, ...salesByCurrency.keys()])].map((currency) => ({
    currency,
    amount: sumMoney(salesByCurrency.get(currency)?.map((sale) => sale.amount) ?? [], currency),
  }));
}

/**
 * Returns the members depth-first from `rootId`, each with its `depth` and the figures of its whole
 * branch. A person who works for two companies of a branch counts once.
 */
export function buildConcernTree({ rootId, members, employments, sales, currency }) {
  // Pending edits can close a cycle that the server has yet to refuse, so the root is no one's child.
  const childrenByParentId = groupBy(
    members.filter(({ id }) => id !== rootId),
    (member) => member.parentId,
  );
  const employmentsById = groupBy(employments, (employment) => employment.organizationId);
  const salesById = groupBy(sales, (sale) => sale.organizationId);
  const listSales = (ids, isOpen) =>
    ids.flatMap((id) => salesById.get(id) ?? []).filter((sale) => Boolean(sale.isOpen) === isOpen);
  const countContacts = (ids) =>
    new Set(ids.flatMap((id) => employmentsById.get(id) ?? []).map((row) => row.contactId)).size;

  function listBranch(member, depth) {
    const descendants = (childrenByParentId.get(member.id) ?? []).flatMap((child) =>
      listBranch(child, depth + 1),
    );
    const ids = [member.id, ...descendants.map(({ id }) => id)];
    const row = {
      ...member,
      depth,
      contactCount: countContacts(ids),
      open: sumSales(listSales(ids, true), currency),
      won: sumSales(listSales(ids, false), currency),
      coverage: {
        openSaleCount: listSales([member.id], true).length,
        contactCount: countContacts([member.id]),
      },
    };
    return [row, ...descendants];
  }

  return listBranch(
    members.find(({ id }) => id === rootId),
    0,
  );
}
