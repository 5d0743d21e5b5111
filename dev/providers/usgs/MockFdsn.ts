import { isInBoundingBox } from '../../../src/services/geometry/boundingBox';
import { DAY_MS, MINUTE_MS } from '../../../src/services/time/durations';
import type { TimeWindow } from '../../../src/types/filter';
import type { BoundingBox } from '../../../src/types/geometry';
import type { Quake } from '../../../src/types/quake';
import type { MockUsgs } from './MockUsgs';
import { simulateHistory } from './simulateHistory';

const RATE_LIMIT_WINDOW_MS = 5 * MINUTE_MS;

interface EventQuery {
  timeWindow: TimeWindow;
  bbox: BoundingBox;
  minMagnitude: number;
}

/** The events behind the mock FDSN route: a simulated history, then the live mock's last 30 days. */
export class MockFdsn {
  historyQuakeCount = 160_000;
  /** Requests beyond this number in five minutes get status 429. */
  maxRequestCount = 500;
  readonly requests: { time: number; startTime: number }[] = [];
  private readonly historyEndTime = Date.now() - 31 * DAY_MS;
  private readonly usgs: MockUsgs;

  constructor(usgs: MockUsgs) {
    this.usgs = usgs;
  }

  /** Records a request, and returns whether it is within the rate limit. */
  admitRequest(startTime: number): boolean {
    const now = Date.now();
    this.requests.push({ time: now, startTime });
    const recentRequests = this.requests.filter(({ time }) => now - time < RATE_LIMIT_WINDOW_MS);
    return recentRequests.length <= this.maxRequestCount;
  }

  /** Returns the oldest `maxCount` matches, oldest first. */
  listQuakes(query: EventQuery, maxCount: number): Quake[] {
    const quakes: Quake[] = [];
    for (const quake of this.iterateCandidates(query)) {
      if (isInBoundingBox(quake, query.bbox)) quakes.push(quake);
      if (quakes.length === maxCount) break;
    }
    return quakes;
  }

  private *iterateCandidates({ timeWindow, minMagnitude }: EventQuery): Generator<Quake> {
    const history = { quakeCount: this.historyQuakeCount, endTime: this.historyEndTime };
    yield* simulateHistory(history, timeWindow, minMagnitude);
    yield* this.usgs
      .listQuakes(Date.now())
      .filter(({ time }) => time >= timeWindow.start && time <= timeWindow.end)
      .filter(({ mag }) => (mag ?? -Infinity) >= minMagnitude)
      .sort((first, second) => first.time - second.time);
  }
}
