import type { VolcanoId } from './volcano';

export type TabParameters = {
  Home: undefined;
  Map: undefined;
  Explore: undefined;
  Volcanoes: { section?: string } | undefined;
  Alerts: undefined;
};

/** Selects a tab from outside the tab navigator. */
type TabTarget = {
  [Name in keyof TabParameters]: { screen: Name; params?: TabParameters[Name] };
}[keyof TabParameters];

/** Parameters are strings, because a link can supply any of them. */
export type RouteParameters = {
  Tabs: TabTarget | undefined;
  Filter: undefined;
  DataSource: undefined;
  Export: undefined;
  QuakeList: undefined;
  Swarm: { swarmId: string };
  QuakeDetail: { quakeId: string };
  Trends: undefined;
  CrossSection: undefined;
  SectionLine: undefined;
  PanePicker: { paneId: string };
  Timeline: { volcanoId?: VolcanoId } | undefined;
  TimelineFilter: undefined;
  Faq: undefined;
  FaqPage: { kind: string; id: string };
  AlertEditor: { ruleId?: string } | undefined;
  Cloud: undefined;
  Spin: undefined;
  Globe: undefined;
  IslandGuide: undefined;
  GlobeGuide: undefined;
  FeltShaking: undefined;
  VolcanoDetail: { volcanoId: string };
  Notice: { noticeId: string };
  Camera: { cameraId: string };
  Feedback: undefined;
  Settings: undefined;
  HomePoint: undefined;
  Paywall: undefined;
  Terms: undefined;
  Privacy: undefined;
  About: undefined;
};
