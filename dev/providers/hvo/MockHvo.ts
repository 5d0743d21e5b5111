import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/services/time/durations';
import type { PhaseStatement } from '../../../src/types/observatory';
import {
  createNoticeHistory,
  formatNoticeTime,
  KILAUEA_ADVISORY,
  KILAUEA_WATCH,
  type MockNotice,
  type MockSection,
} from './createNoticeHistory';
import type { Deflation } from './simulateTilt';

const EPISODE_AGE_MS = 12 * DAY_MS;
const EPISODE_DURATION_MS = 9 * HOUR_MS;
const EPISODE_DROP_MICRORAD = 26;
const SIMULATED_DROP_MICRORAD = 6;
const SIMULATED_DROP_DURATION_MS = 10 * MINUTE_MS;
const PLOT_LEAD_MS = 15 * MINUTE_MS;

/** The state behind the mock HVO routes. Kīlauea starts paused, 12 days after an episode. */
export class MockHvo {
  phase: PhaseStatement['phase'] = 'inactive';
  /** Oldest first. */
  readonly notices: MockNotice[];
  /** The last episode, then the simulated drops. */
  readonly deflations: Deflation[];
  /** Maps the path of a plot or a camera to the bytes that a test wants served instead. */
  readonly imageOverrides = new Map<string, Buffer>();
  readonly requestedPaths: string[] = [];

  constructor(now = Date.now()) {
    const end = now - EPISODE_AGE_MS;
    const episode = { start: end - EPISODE_DURATION_MS, end, dropMicrorad: EPISODE_DROP_MICRORAD };
    this.deflations = [episode];
    this.notices = createNoticeHistory(episode, now);
  }

  /** Send times have a resolution of one second, so each notice takes the next unused second. */
  publishNotice({ typeCode, ...section }: MockSection & Pick<MockNotice, 'typeCode'>): void {
    const earliestTime = Math.max(Date.now(), this.notices[this.notices.length - 1].sentTime + 1);
    const sentTime = Math.ceil(earliestTime / SECOND_MS) * SECOND_MS;
    this.notices.push({ typeCode, sentTime, sections: [section] });
  }

  /** The plots run ahead of the clock to include a simulated drop, so that it appears at once. */
  getPlotEndTime(): number {
    return Math.max(Date.now(), ...this.deflations.map(({ end }) => end + PLOT_LEAD_MS));
  }

  /** Each `simulate` method returns a description of the change. */
  simulateTilt(): string {
    const start = Date.now();
    const end = start + SIMULATED_DROP_DURATION_MS;
    this.deflations.push({ start, end, dropMicrorad: SIMULATED_DROP_MICRORAD });
    return `Summit tilt dropped by ${SIMULATED_DROP_MICRORAD} µrad`;
  }

  simulateLava(): string {
    if (this.phase === 'fountaining') this.publishPause();
    this.phase = 'lavaActive';
    const synopsis = `Lava flows began spreading from the north vent across the floor of Halemaʻumaʻu at ${formatNoticeTime(Date.now())}.`;
    this.publishNotice({ ...KILAUEA_WATCH, typeCode: 'VAN', synopsis });
    return synopsis;
  }

  /** The episode has no number, because a number would repeat after a restart of the mock. */
  simulateFountain(): string {
    if (this.phase === 'fountaining') this.publishPause();
    this.phase = 'fountaining';
    const synopsis = `Lava fountaining began in Halemaʻumaʻu at ${formatNoticeTime(Date.now())}.`;
    this.publishNotice({ ...KILAUEA_WATCH, typeCode: 'VAN', synopsis });
    return synopsis;
  }

  /** Also removes the simulated drops, which re-arms tilt alerts. */
  simulatePause(): string {
    this.deflations.splice(1);
    if (this.phase !== 'inactive') this.publishPause();
    return 'The eruption is paused and summit tilt is steady';
  }

  private publishPause(): void {
    this.phase = 'inactive';
    const synopsis = `The eruption in Halemaʻumaʻu paused at ${formatNoticeTime(Date.now())}.`;
    this.publishNotice({ ...KILAUEA_ADVISORY, typeCode: 'VAN', synopsis });
  }
}
