import { groupBy } from '../../../utils/groupBy';

export const LABEL_WIDTH = 84;
export const LABEL_HEIGHT = 30;
const AVATAR_SIZES = [64, 48, 38];
// Radii per level. The rings are ellipses, because a phone is taller than it is wide.
const RINGS = [
  { x: 0, y: 0 },
  { x: 92, y: 128 },
  { x: 160, y: 252 },
];
const OUTWARD_STEP = 0.03;
const START_ANGLE = -Math.PI;

/** Returns the rectangle that a placed node's avatar and label take up. */
export function getFootprint({ x, y, size }) {
  return {
    left: x - LABEL_WIDTH / 2,
    right: x + LABEL_WIDTH / 2,
    top: y - size / 2,
    bottom: y + size / 2 + LABEL_HEIGHT,
  };
}

function hasOverlap(firstNode, secondNode) {
  const first = getFootprint(firstNode);
  const second = getFootprint(secondNode);
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

/** Gives each first-level node a sector in proportion to its children, and divides it among them. */
function assignAngles(nodes) {
  const childrenByParentId = groupBy(nodes, (node) => node.parentId);
  const listChildren = (node) => childrenByParentId.get(node.id) ?? [];
  const getWeight = (node) => Math.max(listChildren(node).length, 1.5);
  const branches = nodes.filter((node) => node.level === 1);
  const totalWeight = branches.reduce((sum, node) => sum + getWeight(node), 0);
  const anglesById = new Map();
  let sectorStart = START_ANGLE;

  for (const branch of branches) {
    const sector = (2 * Math.PI * getWeight(branch)) / totalWeight;
    const centre = sectorStart + sector / 2;
    const children = listChildren(branch);
    const step = Math.min(sector / children.length, Math.PI / 5);
    anglesById.set(branch.id, centre);
    children.forEach((child, index) => {
      anglesById.set(child.id, centre + (index - (children.length - 1) / 2) * step);
    });
    sectorStart += sector;
  }
  return anglesById;
}

/** Moves `node` outward from its ring until it is clear of `placedNodes`. */
function placeNode(node, angle, placedNodes) {
  const ring = RINGS[node.level];
  for (let factor = 1; ; factor += OUTWARD_STEP) {
    const candidate = {
      ...node,
      size: AVATAR_SIZES[node.level],
      x: Math.cos(angle) * ring.x * factor,
      y: Math.sin(angle) * ring.y * factor,
    };
    if (!placedNodes.some((placedNode) => hasOverlap(candidate, placedNode))) {
      return candidate;
    }
  }
}

/**
 * Returns `{nodes, width, height}`. Each node gains its avatar's `size` and centre, `x` and `y`,
 * and no two footprints overlap.
 */
export function layoutGraph(nodes) {
  const anglesById = assignAngles(nodes);
  const placedNodes = [];
  for (const node of [...nodes].sort((left, right) => left.level - right.level)) {
    placedNodes.push(placeNode(node, anglesById.get(node.id) ?? 0, placedNodes));
  }
  const footprints = placedNodes.map(getFootprint);
  const left = Math.min(...footprints.map((footprint) => footprint.left));
  const top = Math.min(...footprints.map((footprint) => footprint.top));
  return {
    nodes: placedNodes.map((node) => ({ ...node, x: node.x - left, y: node.y - top })),
    width: Math.max(...footprints.map((footprint) => footprint.right)) - left,
    height: Math.max(...footprints.map((footprint) => footprint.bottom)) - top,
  };
}
