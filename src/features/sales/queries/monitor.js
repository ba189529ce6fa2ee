import { defineLocalPagedQuery, defineLocalQuery } from '../../../sync';
import { joinConditions } from '../../../utils/joinConditions';
import { EXPIRY_WARNING_DAYS } from '../rules/attention';
import { shiftDate } from '../rules/dates';
import { NEXT_ACTIVITY_SQL, SALE_ROW_ENTITIES, selectSaleRows } from './saleRows';

const PAGE_SIZE = 30;
const FOLLOW_UP_ORDER = 'follow_up_date, expected_close, id';
const DUE_GROUP_KEYS = ['overdue', 'today', 'expiring'];

/** Returns the groups in monitor order. They do not overlap, and each can be read from an index. */
function listGroups(today) {
  const isExpiring = ['valid_until BETWEEN ? AND ?', today, shiftDate(today, EXPIRY_WARNING_DAYS)];
  const isNotExpiring = [`(${isExpiring[0]}) IS NOT 1`, ...isExpiring.slice(1)];
  const hasNoFollowUp = ['follow_up_date IS NULL'];
  return [
    { key: 'overdue', conditions: [['follow_up_date < ?', today]] },
    { key: 'today', conditions: [['follow_up_date = ?', today]] },
    {
      key: 'expiring',
      conditions: [isExpiring, ['(follow_up_date <= ?) IS NOT 1', today]],
      order: 'valid_until, id',
    },
    {
      key: 'noNextStep',
      conditions: [hasNoFollowUp, isNotExpiring, [`${NEXT_ACTIVITY_SQL} IS NULL`]],
    },
    { key: 'later', conditions: [['follow_up_date > ?', today], isNotExpiring] },
    {
      key: 'later',
      conditions: [hasNoFollowUp, isNotExpiring, [`${NEXT_ACTIVITY_SQL} IS NOT NULL`]],
    },
  ];
}

function buildGroupCondition(group, ownerId) {
  return joinConditions([
    ['is_open = 1'],
    ownerId && ['owner_id = ?', ownerId],
    ...group.conditions,
  ]);
}

/** Reads up to `limit` sales from `position` on, through as many of `groups` as it takes. */
async function selectFromGroups(database, { groups, ownerId, limit, position }) {
  const items = [];
  let { groupIndex, offset } = position ?? { groupIndex: 0, offset: 0 };
  for (; groupIndex < groups.length; groupIndex += 1, offset = 0) {
    const group = groups[groupIndex];
    const { sql, parameters } = buildGroupCondition(group, ownerId);
    const rows = await selectSaleRows(
      database,
      `SELECT id FROM sales WHERE ${sql} ORDER BY ${group.order ?? FOLLOW_UP_ORDER} LIMIT ? OFFSET ?`,
      [...parameters, limit - items.length, offset],
    );
    items.push(...rows.map((row) => ({ ...row, monitorGroup: group.key })));
    if (items.length === limit) {
      return { items, nextCursor: { groupIndex, offset: offset + rows.length } };
    }
  }
  return { items, nextCursor: null };
}

export function selectMonitorPage(database, { ownerId, today }, position) {
  const groups = listGroups(today);
  return selectFromGroups(database, { groups, ownerId, limit: PAGE_SIZE, position });
}

/** Returns the sales with a due follow-up or an expiring proposal, in monitor order. */
export async function selectDueSales(database, { ownerId, today, limit }) {
  const groups = listGroups(today).filter((group) => DUE_GROUP_KEYS.includes(group.key));
  return (await selectFromGroups(database, { groups, ownerId, limit })).items;
}

export const useMonitorPages = defineLocalPagedQuery({
  entities: SALE_ROW_ENTITIES,
  run: selectMonitorPage,
});

export const useDueSales = defineLocalQuery({ entities: SALE_ROW_ENTITIES, run: selectDueSales });
