import { useState } from 'react';

/**
 * Holds which record each field comes from. A choice is stored as a record's id, so that it
 * survives a swap of the two.
 */
export function useMergeChoices() {
  const [chosenIdsByField, setChosenIdsByField] = useState({});

  return {
    chooseRecord: (fieldName, id) =>
      setChosenIdsByField((chosenIds) => ({ ...chosenIds, [fieldName]: id })),

    /** Returns the choices of `preview` for which the merged record's value wins. */
    listTakenFields: ({ choices, merged }) =>
      choices.filter((fieldName) => chosenIdsByField[fieldName] === merged.id),
  };
}
