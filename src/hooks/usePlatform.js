import {createContext, useContext} from 'react';

export const PlatformContext = createContext(null);

/** Returns the native capabilities documented in src/platform/index.js. */
export default function usePlatform() {
  return useContext(PlatformContext);
}
