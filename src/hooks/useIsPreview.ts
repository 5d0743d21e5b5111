import { createContext, useContext } from 'react';

export const PreviewContext = createContext(false);

/** Returns true inside a locked `PaidView`, where a view omits its controls. */
export function useIsPreview(): boolean {
  return useContext(PreviewContext);
}
