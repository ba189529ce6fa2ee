import { MATCH_KINDS } from '../../database';
import { foldText } from '../../utils/foldText';

const REASONS = {
  regNo: 'registration number',
  email: 'e-mail address',
  profile: 'social profile',
  nameInCity: 'name and city',
  phone: 'phone number',
  name: 'name',
  website: 'website',
};

/** Converts the SQL list of matching kinds, such as "6,5", to names, strongest first. */
export function parseMatchKinds(kindList) {
  const kinds = kindList.split(',').map(Number);
  return Object.keys(MATCH_KINDS).filter((name) => kinds.includes(MATCH_KINDS[name]));
}

/** Returns texts such as "Same phone number". */
export function describeMatchKinds(kinds) {
  return kinds
    .filter((kind) => kind !== 'name' || !kinds.includes('nameInCity'))
    .map((kind) => `Same ${REASONS[kind]}`);
}

function hasOnlyKinds(kinds, weakKinds) {
  return kinds.every((kind) => weakKinds.includes(kind));
}

function isSameText(first, second) {
  return Boolean(first && second) && foldText(first) === foldText(second);
}

/** Colleagues share an office number, so that alone is no sign. */
function isLikelyContactPair(first, second, kinds) {
  const mayBeColleagues = hasOnlyKinds(kinds, ['phone']) && first.phone && second.phone;
  return (
    !mayBeColleagues ||
    isSameText(first.lastName, second.lastName) ||
    isSameText(first.firstName, second.firstName) ||
    isSameText(first.mobilePhone, second.mobilePhone)
  );
}

/** The companies of one concern share much, and two registration numbers mean two companies. */
function isLikelyOrganizationPair(first, second, kinds) {
  if (first.regNo && second.regNo) {
    return kinds.includes('regNo');
  }
  const isOneConcern =
    (first.parentId ?? first.id) === (second.parentId ?? second.id) ||
    first.parentId === second.id ||
    second.parentId === first.id;
  return !isOneConcern || kinds.includes('name');
}

/** Tells whether two records that match in `kinds` are worth showing as duplicates. */
export function isLikelyPair(entity, first, second, kinds) {
  return entity === 'contacts'
    ? isLikelyContactPair(first, second, kinds)
    : isLikelyOrganizationPair(first, second, kinds);
}
