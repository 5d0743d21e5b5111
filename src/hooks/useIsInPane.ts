import { createContext, useContext } from 'react';

export const PaneContext = createContext(false);

/** Returns true inside one of the split panes of a large screen. */
export function useIsInPane(): boolean {
  return useContext(PaneContext);
}
