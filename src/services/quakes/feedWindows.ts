import type { FeedPeriod, FeedResponse, FeedWindow } from '../../types/feed';
import { DAY_MS } from '../time/durations';

export const FEED_PERIODS_MS: Record<FeedPeriod, number> = {
  day: DAY_MS,
  week: 7 * DAY_MS,
  month: 30 * DAY_MS,
};

export function getResponseWindow({ feedId, generated }: FeedResponse): FeedWindow | null {
  return feedId && { start: generated - FEED_PERIODS_MS[feedId.period], generated };
}

/** Returns the oldest time that a store retains: its longest period before its newest response. */
export function getRetentionStart(windows: FeedWindow[]): number {
  const longestPeriodMs = Math.max(...windows.map((window) => window.generated - window.start));
  return windows[0].generated - longestPeriodMs;
}

/** Adds `addedWindow`, newest first, and drops the windows that are superseded or expired. */
export function addFeedWindow(windows: FeedWindow[], addedWindow: FeedWindow): FeedWindow[] {
  const isSuperseded = (window: FeedWindow): boolean =>
    window.generated <= addedWindow.generated && window.start >= addedWindow.start;
  const sortedWindows = [addedWindow, ...windows.filter((window) => !isSuperseded(window))].sort(
    (first, second) => second.generated - first.generated,
  );
  const newestTime = sortedWindows[0].generated;
  return sortedWindows.filter(
    (window) => newestTime - window.generated <= window.generated - window.start,
  );
}

/** Returns the span, ending at the newest response, that `windows` cover without a gap. */
export function getContinuousCoverage(windows: FeedWindow[]): FeedWindow | null {
  if (windows.length === 0) return null;
  let start = windows[0].start;
  for (const window of windows) {
    if (window.generated >= start) start = Math.min(start, window.start);
  }
  return { start: Math.max(start, getRetentionStart(windows)), generated: windows[0].generated };
}

/** Returns when the newest response that spans at least `period` was generated. */
export function findGeneratedTime(windows: FeedWindow[], period: FeedPeriod): number | undefined {
  return windows.find((window) => window.generated - window.start >= FEED_PERIODS_MS[period])
    ?.generated;
}
