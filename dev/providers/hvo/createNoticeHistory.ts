import { range } from 'd3-array';
import { formatHst } from '../../../src/services/formatting/formatTime';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/services/time/durations';
import type { TimeWindow } from '../../../src/types/filter';
import type { AlertLevel, ColorCode } from '../../../src/types/observatory';
import type { VolcanoId } from '../../../src/types/volcano';

export interface MockSection {
  volcano: VolcanoId;
  alertLevel: AlertLevel;
  colorCode: ColorCode;
  synopsis: string;
  bodyHtml?: string;
}

export interface MockNotice {
  typeCode: 'DU' | 'MU' | 'SR' | 'IS' | 'VAN';
  sentTime: number;
  sections: MockSection[];
}

export const KILAUEA_ADVISORY = {
  volcano: 'kilauea',
  alertLevel: 'advisory',
  colorCode: 'yellow',
} as const;
export const KILAUEA_WATCH = {
  volcano: 'kilauea',
  alertLevel: 'watch',
  colorCode: 'orange',
} as const;

const EPISODE_NUMBER = 41;
const REPORTING_DELAY_MS = 22 * MINUTE_MS;

const VENT_OBSERVATIONS = [
  'Both vents glowed through the night.',
  'Cameras caught flames above the north vent before dawn.',
  'Rain hid the crater for much of the night.',
  'A thin plume is drifting southwest on the trade winds.',
];

const DAILY_BODY_HTML = `<p><strong>Summit:</strong></p>
<p>The Uēkahuna tiltmeter shows the summit swelling by about one microradian a day as magma returns to the shallow reservoir. Tremor is weak and steady, and a handful of small earthquakes were located under the caldera.</p>
<p>Sulfur dioxide (SO<sub>2</sub>) output is near 1,500 tonnes a day, which is ordinary for a pause.</p>
<p><strong>Rift zones:</strong></p><p>Instruments along both rift zones are quiet.</p>
<p><strong>Hazards:</strong></p><ul>
<li><strong>Gas:</strong> Vog can irritate the lungs far downwind. Forecasts are at <a href="https://vog.ivhhn.org/">vog.ivhhn.org</a>.</li>
<li><strong>Pele’s hair:</strong> Wind can lift these glass strands for weeks. Keep them away from eyes and catchment tanks.</li>
<li><strong>Unstable ground:</strong> The crater rim cracks and slumps without warning. Stay on open trails.</li></ul>`;

const QUIET_LEVELS = { alertLevel: 'normal', colorCode: 'green' } as const;

const MONTHLY_SECTIONS: MockSection[] = [
  {
    ...QUIET_LEVELS,
    volcano: 'hualalai',
    synopsis: 'Hualālai is not erupting, and the month brought nothing unusual.',
    bodyHtml: '<p>A few small earthquakes were located. The ground did not move measurably.</p>',
  },
  {
    volcano: 'kamaehuakanaloa',
    alertLevel: 'unassigned',
    colorCode: 'unassigned',
    synopsis: 'Seismometers on shore recorded only background earthquakes at Kamaʻehuakanaloa.',
    bodyHtml: '<p>The seamount has no instruments of its own.</p>',
  },
  {
    ...QUIET_LEVELS,
    volcano: 'maunaKea',
    synopsis: 'Mauna Kea is not erupting and shows no sign of unrest.',
    bodyHtml: '<p>Deep earthquakes continued at their long-term rate.</p>',
  },
  {
    ...QUIET_LEVELS,
    volcano: 'maunaLoa',
    synopsis:
      'Mauna Loa is not erupting. Its summit keeps swelling slowly as the reservoir refills.',
    bodyHtml:
      '<p>About 60 small earthquakes were located under the summit this month. Gas readings are unchanged.</p>',
  },
];

export function formatNoticeTime(time: number): string {
  return formatHst(time, 'h:mm a [HST on] MMMM D').replace(/([ap])m/, '$1.m.');
}

/** Returns a monthly update, `episode`, and daily updates of the pause up to `now`, oldest first. */
export function createNoticeHistory(episode: TimeWindow, now: number): MockNotice[] {
  const [firstDate, lastDate] = [5, 9].map((dayCount) =>
    formatHst(now + dayCount * DAY_MS, 'MMMM D'),
  );
  const dailyUpdates = range(now - 3 * HOUR_MS, episode.end + HOUR_MS, -DAY_MS).map(
    (sentTime, dayIndex): MockNotice => {
      const observation = VENT_OBSERVATIONS[dayIndex % VENT_OBSERVATIONS.length];
      const synopsis = `${observation} The summit eruption is paused. The next episode is likely between ${firstDate} and ${lastDate}.`;
      const section = { ...KILAUEA_ADVISORY, synopsis, bodyHtml: DAILY_BODY_HTML };
      return { typeCode: 'DU', sentTime, sections: [section] };
    },
  );
  const onsetSynopsis = `Episode ${EPISODE_NUMBER} began in Halemaʻumaʻu at ${formatNoticeTime(episode.start)}. Fountains are about 800 feet high.`;
  const endSynopsis = `Episode ${EPISODE_NUMBER} stopped at ${formatNoticeTime(episode.end)}, and the eruption is paused.`;
  const otherNotices: MockNotice[] = [
    { typeCode: 'MU', sentTime: now - 4.3 * DAY_MS, sections: MONTHLY_SECTIONS },
    {
      typeCode: 'VAN',
      sentTime: episode.start + REPORTING_DELAY_MS,
      sections: [{ ...KILAUEA_WATCH, synopsis: onsetSynopsis }],
    },
    {
      typeCode: 'VAN',
      sentTime: episode.end + REPORTING_DELAY_MS,
      sections: [{ ...KILAUEA_ADVISORY, synopsis: endSynopsis }],
    },
  ];
  return [...otherNotices, ...dailyUpdates].sort(
    (first, second) => first.sentTime - second.sentTime,
  );
}
