import { useContext, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { ScreenVisibilityContext } from './useVisibleAtomValue';

/** Has VoiceOver read `text` when it appears or changes. Android does that for `aria-live`. */
export function useAnnouncement(text: string | undefined): void {
  const isVisible = useContext(ScreenVisibilityContext);
  useEffect(() => {
    if (Platform.OS !== 'ios' || !isVisible || !text) return;
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text, isVisible]);
}
