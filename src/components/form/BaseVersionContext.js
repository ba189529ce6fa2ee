import { createContext } from 'react';

/**
 * Lets a restored draft choose the `updatedAt` that its editor saves against. RecordLoader provides
 * `{openedUpdatedAt, setBaseUpdatedAt}`; a form for a new record gets null.
 */
export const BaseVersionContext = createContext(null);
