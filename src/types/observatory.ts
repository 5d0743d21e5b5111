import type { VolcanoId } from './volcano';

// Times are epoch milliseconds. `fetchedAt` is when the server last read a valid provider response.

export type AlertLevel = 'unassigned' | 'normal' | 'advisory' | 'watch' | 'warning';

export type ColorCode = 'unassigned' | 'green' | 'yellow' | 'orange' | 'red';

export type EruptionPhase = 'fountaining' | 'lavaActive' | 'inactive' | 'unknown';

/** `activityNotice` is a Volcano Activity Notice (VAN); `update` is any periodic update. */
export type NoticeType = 'update' | 'statusReport' | 'informationStatement' | 'activityNotice';

/** What one HVO notice says about one volcano. */
export interface NoticeSummary {
  /** Unique per notice and volcano, and unchanged when HVO edits the text. */
  id: string;
  volcano: VolcanoId;
  type: NoticeType;
  /** Example: `Kīlauea daily update`. */
  title: string;
  /** The send time. */
  published: number;
  /** Null if the notice states none. */
  alertLevel: AlertLevel | null;
  colorCode: ColorCode | null;
  synopsis: string;
  phase: EruptionPhase;
  /** HVO's sentence that states `phase`; the first sentence if `phase` is `unknown`. */
  sentence: string;
  /** The episode that `sentence` names. HVO has published wrong numbers. */
  episodeNumber: number | null;
  /** Whether lava flows are reported as occurring, rather than forecast, negated or ended. */
  reportsLavaFlows: boolean;
  /** HVO's sentence that forecasts the next activity. */
  forecast: string | null;
  url: string;
}

export interface TextSpan {
  text: string;
  isBold?: boolean;
  url?: string;
}

export interface TextBlock {
  kind: 'heading' | 'paragraph' | 'listItem';
  spans: TextSpan[];
}

export interface NewsItem extends NoticeSummary {
  body: TextBlock[];
}

/** The newest statement of a phase. A notice of unknown phase does not replace it. */
export interface PhaseStatement {
  phase: Exclude<EruptionPhase, 'unknown'>;
  sentence: string;
  /** Whether HVO describes the inactivity as a pause in an eruption. */
  isPaused: boolean;
  published: number;
}

export interface VolcanoStatus {
  volcano: VolcanoId;
  /** Null while no provider response has stated it. */
  alertLevel: AlertLevel | null;
  colorCode: ColorCode | null;
  activity: PhaseStatement | null;
  latestNotice: NoticeSummary | null;
}

export interface StatusReport {
  fetchedAt: number;
  /** All five volcanoes, in the order of `VOLCANO_IDS`. */
  volcanoes: VolcanoStatus[];
  /** The recent notices of every volcano, in ascending send order. */
  notices: NoticeSummary[];
}

export interface NewsReport {
  fetchedAt: number;
  /** Newest first. */
  items: NewsItem[];
}

export interface TiltSample {
  station: string;
  time: number;
  /** Azimuth 300°. An increase is inflation. The zero is arbitrary. */
  radialMicrorad: number;
  /** Azimuth 30°. */
  tangentialMicrorad: number;
}

export type TiltPlotId = 'twoDay' | 'week' | 'month';

export interface TiltPlot {
  id: TiltPlotId;
  /** From the last image that could be digitized, oldest first. Empty if there was none. */
  samples: TiltSample[];
  /** True if the image at `imageUrl` could not be digitized, so that `samples` predate it. */
  isRejected: boolean;
  /** The server's copy of the newest USGS image, relative to the server's URL. */
  imageUrl: string;
  originalUrl: string;
}

export interface TiltReport {
  fetchedAt: number;
  /** Shortest first, each shifted by a constant onto one baseline. Omits a plot never fetched. */
  plots: TiltPlot[];
}

/** The samples of a single plot, so that differences between them are valid. */
export interface TiltSeries {
  /** Oldest first; never empty. */
  samples: TiltSample[];
  /** True if the last sample is more than an hour old. */
  isStale: boolean;
}

export type CameraGroupId = 'kilauea' | 'maunaLoa' | 'maunaKea' | 'nationalPark';

export interface Camera {
  id: string;
  name: string;
  /** Where the camera stands. */
  viewpoint: string;
  volcano: VolcanoId;
  group: CameraGroupId;
  operator: 'USGS' | 'NOAA';
  /** Null until the server has an image. The URLs are relative to the server's URL. */
  image: { imageUrl: string; thumbnailUrl: string; aspectRatio: number; capturedAt: number } | null;
}

export interface CameraReport {
  fetchedAt: number;
  cameras: Camera[];
}
