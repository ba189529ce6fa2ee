import { buildLinkCondition, describeLink, selectFromLinks } from '../links';
import { describeOverlap, findOverlap } from '../overlap';

const FIRST_LEVEL_SLOT_COUNT = 7;
const SECOND_LEVEL_SLOT_COUNT = 14;
const MIN_BRANCH_SLOT_COUNT = 2;
const MAX_BRANCH_SLOT_COUNT = 5;
// Enough to fill a branch after skipping every record that is already drawn.
const CANDIDATE_COUNT = 30;

/** Takes turns between the sources, so that a large staff does not hide the connections. */
function selectNeighbours(database, originId, { today, ...filter }) {
  const condition = buildLinkCondition(filter);
  return selectFromLinks(
    database,
    { originIds: [originId], today },
    `SELECT *, count(*) OVER () AS neighbourCount
     FROM (SELECT *, min(isPast) FROM link WHERE ${condition.sql} GROUP BY id)
     ORDER BY row_number() OVER (PARTITION BY source ORDER BY isPast, lastActivityAt DESC, sortKey),
       source
     LIMIT ${CANDIDATE_COUNT}`,
    condition.parameters,
  );
}

function describeNeighbour(link, parent, root, today) {
  const isColleague =
    link.source === 'employment' && parent.link?.source === 'employment' && parent.type === 'org';
  const overlap = isColleague && findOverlap(link, parent.link, today);
  return overlap
    ? `${link.name} ${describeOverlap(overlap, root.name, parent.name)}`
    : describeLink(link, parent.name);
}

/**
 * Returns `{nodes, edges}` for `root` and two levels around it. A node has a `level` and a
 * `parentId`. One of type 'group' stands for `hiddenCount` further neighbours of its parent.
 *
 * @param {{root: import('../nodeTypes').NetworkNode, today: string, source: ?string,
 *   includesPast: boolean}} options
 */
export async function loadGraph(database, { root, ...options }) {
  const nodesById = new Map([[root.id, { ...root, level: 0, parentId: null }]]);
  const edgesByKey = new Map();

  function addEdge(fromId, toId, isPast = false) {
    const key = [fromId, toId].sort().join(':');
    edgesByKey.set(key, { key, fromId, toId, isPast: Boolean(isPast) });
  }

  async function addBranch(parent, slotCount) {
    const links = await selectNeighbours(database, parent.id, options);
    const newLinks = links.filter((link) => !nodesById.has(link.id));
    const newCount = (links[0]?.neighbourCount ?? 0) - (links.length - newLinks.length);
    const shownLinks = newCount > slotCount ? newLinks.slice(0, slotCount - 1) : newLinks;
    const branch = { level: parent.level + 1, parentId: parent.id };

    for (const link of shownLinks) {
      const { id, type, name } = link;
      const description = describeNeighbour(link, parent, root, options.today);
      nodesById.set(id, { id, type, name, description, link, ...branch });
    }
    for (const link of links.filter(({ id }) => nodesById.has(id))) {
      addEdge(parent.id, link.id, link.isPast);
    }
    if (newCount > shownLinks.length) {
      const id = `group-${parent.id}`;
      const hiddenCount = newCount - shownLinks.length;
      nodesById.set(id, { id, type: 'group', hiddenCount, ...branch });
      addEdge(parent.id, id);
    }
    return shownLinks.map(({ id }) => nodesById.get(id));
  }

  const neighbours = await addBranch(nodesById.get(root.id), FIRST_LEVEL_SLOT_COUNT);
  const evenSlotCount = Math.floor(SECOND_LEVEL_SLOT_COUNT / neighbours.length);
  const slotCount = Math.min(Math.max(evenSlotCount, MIN_BRANCH_SLOT_COUNT), MAX_BRANCH_SLOT_COUNT);
  for (const neighbour of neighbours) {
    await addBranch(neighbour, slotCount);
  }
  return { nodes: [...nodesById.values()], edges: [...edgesByKey.values()] };
}
