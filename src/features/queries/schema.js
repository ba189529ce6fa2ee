import { array, boolean, object, string } from 'yup';

import { createTextSchema } from '../../components';
import { toCriterion, toDraft } from './criteria';

export const MAX_CRITERION_COUNT = 30;

export const querySchema = object({
  name: createTextSchema(200).required('Give this query a name.'),
  entity: string().required(),
  criteria: array().test({
    message: 'Complete or remove the marked conditions.',
    test: (drafts, { parent }) => drafts.every((draft) => toCriterion(parent.entity, draft)),
  }),
  shared: boolean(),
});

export function toFormValues({
  name = '',
  entity = 'contact',
  criteria = [],
  shared = false,
} = {}) {
  return {
    name,
    entity,
    criteria: criteria.map((criterion) => toDraft(entity, criterion)),
    shared,
  };
}

/** Leaves out the incomplete criteria, so that a count can follow the form as it is filled in. */
export function toSelection({ entity, criteria }) {
  return { entity, criteria: criteria.map((draft) => toCriterion(entity, draft)).filter(Boolean) };
}

export function canEditQuery(user, query) {
  return user.role === 'admin' || query.ownerId === user.id;
}
