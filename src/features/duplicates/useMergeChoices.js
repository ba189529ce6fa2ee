import { useState } from 'react';

import { canChangeOwner } from '../../components';
import { useCurrentUser } from '../../sync';

function canChooseField(user, fieldName, kept) {
  if (fieldName === 'ownerId') {
    return canChangeOwner(user, kept);
  }
  return fieldName !== 'parentId' || user.role === 'admin';
}

/**
 * Holds which record each field comes from. A choice is stored as a record's id, so that it
 * survives a swap of the two.
 */
export function useMergeChoices() {
  const [chosenIdsByField, setChosenIdsByField] = useState({});
  const user = useCurrentUser();

  /** Returns the choices of `preview` that the user may make, which a swap can change. */
  const listChoices = ({ choices, kept }) =>
    choices.filter((fieldName) => canChooseField(user, fieldName, kept));

  return {
    listChoices,

    chooseRecord: (fieldName, id) =>
      setChosenIdsByField((chosenIds) => ({ ...chosenIds, [fieldName]: id })),

    /** Returns the choices of `preview` for which the merged record's value wins. */
    listTakenFields: (preview) =>
      listChoices(preview).filter((fieldName) => chosenIdsByField[fieldName] === preview.merged.id),
  };
}
