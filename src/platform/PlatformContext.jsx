import { createContext, useContext } from 'react';

const PlatformContext = createContext(null);

/** @param {{platform: import('./index').Platform, children: import('react').ReactNode}} props */
export function PlatformProvider({ platform, children }) {
  return <PlatformContext.Provider value={platform}>{children}</PlatformContext.Provider>;
}

/** @returns {import('./index').Platform} */
export function usePlatform() {
  const platform = useContext(PlatformContext);
  if (!platform) {
    throw new Error('usePlatform requires a PlatformProvider ancestor');
  }
  return platform;
}
