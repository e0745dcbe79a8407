import { createContext, useContext } from 'react';

/** True inside a view that is scrolled out of the window. Live hooks then slow down or stop. */
export const OffscreenContext = createContext(false);

export function useIsOffscreen() {
  return useContext(OffscreenContext);
}
