import { createContext, useContext } from 'react';

/** False inside a screen that is covered or in the background. Live hooks then stop updating. */
export const VisibilityContext = createContext(true);

export function useIsVisible() {
  return useContext(VisibilityContext);
}
