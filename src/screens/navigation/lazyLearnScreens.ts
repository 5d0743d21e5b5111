import { lazy } from 'react';

// These screens load on first use, so that launch evaluates neither their data nor MiniSearch.

export const FaqScreen = lazy(async () => ({
  default: (await import('../faq/FaqScreen')).FaqScreen,
}));

export const FaqPageScreen = lazy(async () => ({
  default: (await import('../faq/FaqPageScreen')).FaqPageScreen,
}));

export const TimelineScreen = lazy(async () => ({
  default: (await import('../timeline/TimelineScreen')).TimelineScreen,
}));
