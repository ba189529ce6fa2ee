/**
 * A connection reads "from <phrase> to". `reverse` is the same connection read from its other end,
 * which a symmetric kind does not need. The server lists the directed kinds too.
 */
const KINDS = {
  acquaintance: { label: 'Knows', phrase: 'knows', needsPerson: true },
  friend: { label: 'Friend of', phrase: 'is a friend of', needsPeople: true },
  family: { label: 'Family of', phrase: 'is family of', needsPeople: true },
  manager: {
    label: 'Manager of',
    phrase: 'is the manager of',
    reverse: { label: 'Reports to', phrase: 'reports to' },
    needsPeople: true,
  },
  mentor: {
    label: 'Mentor of',
    phrase: 'is a mentor of',
    reverse: { label: 'Mentored by', phrase: 'is mentored by' },
    needsPeople: true,
  },
  supplier: {
    label: 'Supplier of',
    phrase: 'is a supplier of',
    reverse: { label: 'Customer of', phrase: 'is a customer of' },
  },
  partner: { label: 'Partner of', phrase: 'is a partner of' },
  competitor: { label: 'Competitor of', phrase: 'is a competitor of' },
  advisor: {
    label: 'Advisor to',
    phrase: 'advises',
    reverse: { label: 'Advised by', phrase: 'is advised by' },
  },
  investor: {
    label: 'Investor in',
    phrase: 'invests in',
    reverse: { label: 'Funded by', phrase: 'is funded by' },
  },
  member: {
    label: 'Member of',
    phrase: 'is a member of',
    reverse: { label: 'Has the member', phrase: 'counts among its members' },
  },
  introducer: {
    label: 'Referred',
    phrase: 'referred',
    reverse: { label: 'Referred by', phrase: 'was referred by' },
  },
};

export function isKnownKind(kind) {
  return Object.hasOwn(KINDS, kind);
}

export function isDirectedKind(kind) {
  return isKnownKind(kind) && Boolean(KINDS[kind].reverse);
}

function getWording(kind, isReversed) {
  return (isReversed && KINDS[kind].reverse) || KINDS[kind];
}

/** "Supplier of", or "Customer of" when read from the connection's `to` end. */
export function getKindLabel(kind, isReversed = false) {
  return isKnownKind(kind) ? getWording(kind, isReversed).label : kind;
}

export function describeConnection({ kind, isReversed }, subjectName, objectName) {
  return isKnownKind(kind)
    ? `${subjectName} ${getWording(kind, isReversed).phrase} ${objectName}`
    : `${subjectName} is connected to ${objectName} (${kind})`;
}

/** Returns `{kind, isReversed, label}` for each reading that suits two ends of these types. */
export function listReadings(firstType, secondType) {
  const personCount = [firstType, secondType].filter((type) => type === 'contact').length;
  return Object.entries(KINDS)
    .filter(([, { needsPeople }]) => !needsPeople || personCount === 2)
    .filter(([, { needsPerson }]) => !needsPerson || personCount > 0)
    .flatMap(([kind, { label, reverse }]) => [
      { kind, isReversed: false, label },
      ...(reverse ? [{ kind, isReversed: true, label: reverse.label }] : []),
    ]);
}
