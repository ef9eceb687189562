import { createContext, use } from 'react';

export const DOUBLE_TAP_INTERVAL_MS = 300;

export const BlockTouchesContext = createContext<() => void>(() => {
  throw new Error('useBlockTouches requires a TouchBlocker ancestor');
});

/**
 * Returns a function that ignores all touches for `DOUBLE_TAP_INTERVAL_MS`. Call it when a tap puts
 * another control at the same position, so that the second tap of a double tap does nothing.
 */
export function useBlockTouches(): () => void {
  return use(BlockTouchesContext);
}
