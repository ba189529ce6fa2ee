import { createContext, useContext } from 'react';

/** Holds the session manager. */
export const SessionContext = createContext(null);

/** Holds the open account, below the point where the user has signed in. */
export const AccountContext = createContext(null);

/** Returns startSession, signOut, openSavedData, closeAccount and setServerUrl. */
export function useSessionActions() {
  return useContext(SessionContext);
}

/** Returns the open account: database, apiClient, recordWriter, synchronize and storeRecords. */
export function useAccount() {
  return useContext(AccountContext);
}

export function useApiClient() {
  return useAccount().apiClient;
}

export function useRecordWriter() {
  return useAccount().recordWriter;
}
