import { createContext } from 'react';

/** Connects a tab's scroll view to the collapsing header of DetailLayout. */
export const DetailContext = createContext(null);
