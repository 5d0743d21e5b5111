import type { ComponentType } from 'react';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import type { RouteParameters } from '../../types/navigation';
import { AboutScreen } from '../about/AboutScreen';
import { AlertEditorScreen } from '../alertEditor/AlertEditorScreen';
import { CameraScreen } from '../camera/CameraScreen';
import { CloudScreen } from '../cloud/CloudScreen';
import { CrossSectionScreen } from '../crossSection/CrossSectionScreen';
import { SectionLineSheet } from '../crossSection/SectionLineSheet';
import { DataSourceScreen } from '../dataSource/DataSourceScreen';
import { PanePickerSheet } from '../explore/PanePickerSheet';
import { ExportSheet } from '../export/ExportSheet';
import { FeedbackScreen } from '../feedback/FeedbackScreen';
import { FeltShakingScreen } from '../feltShaking/FeltShakingScreen';
import { FilterSheet } from '../filter/FilterSheet';
import { GlobeScreen } from '../globe/GlobeScreen';
import { HomePointScreen } from '../homePoint/HomePointScreen';
import { PrivacyScreen } from '../legal/PrivacyScreen';
import { TermsScreen } from '../legal/TermsScreen';
import { NoticeScreen } from '../notice/NoticeScreen';
import { PaywallScreen } from '../paywall/PaywallScreen';
import { QuakeDetailScreen } from '../quakeDetail/QuakeDetailScreen';
import { QuakeListScreen } from '../quakeList/QuakeListScreen';
import { GlobeGuideSheet } from '../sceneGuide/GlobeGuideSheet';
import { IslandGuideSheet } from '../sceneGuide/IslandGuideSheet';
import { SettingsScreen } from '../settings/SettingsScreen';
import { SpinScreen } from '../spin/SpinScreen';
import { SwarmScreen } from '../swarm/SwarmScreen';
import { TimelineFilterSheet } from '../timeline/TimelineFilterSheet';
import { TrendsScreen } from '../trends/TrendsScreen';
import { VolcanoDetailScreen } from '../volcanoDetail/VolcanoDetailScreen';
import { FaqPageScreen, FaqScreen, TimelineScreen } from './lazyLearnScreens';

export type StackRouteName = Exclude<keyof RouteParameters, 'Tabs'>;

export interface StackRoute<Name extends StackRouteName> {
  name: Name;
  /** Follows `olai://` in a link. */
  path: string;
  component: ComponentType<ScreenProps<Name>>;
  /** A sheet slides over the previous screen, which stays visible. */
  isSheet?: boolean;
  /** The screen handles horizontal drags, so the back swipe is disabled. */
  hasDragGesture?: boolean;
}

type AnyStackRoute = { [Name in StackRouteName]: StackRoute<Name> }[StackRouteName];

export const STACK_ROUTES: AnyStackRoute[] = [
  { name: 'Filter', path: 'filter', component: FilterSheet, isSheet: true },
  { name: 'DataSource', path: 'source', component: DataSourceScreen },
  { name: 'Export', path: 'export', component: ExportSheet, isSheet: true },
  { name: 'QuakeList', path: 'quakes', component: QuakeListScreen },
  { name: 'Swarm', path: 'swarms/:swarmId', component: SwarmScreen },
  { name: 'QuakeDetail', path: 'quakes/:quakeId', component: QuakeDetailScreen },
  { name: 'Trends', path: 'trends', component: TrendsScreen },
  { name: 'Timeline', path: 'timeline', component: TimelineScreen },
  {
    name: 'TimelineFilter',
    path: 'timeline/filter',
    component: TimelineFilterSheet,
    isSheet: true,
  },
  { name: 'Faq', path: 'faq', component: FaqScreen },
  { name: 'FaqPage', path: 'faq/:kind/:id', component: FaqPageScreen },
  {
    name: 'AlertEditor',
    path: 'alerts/editor',
    component: AlertEditorScreen,
    hasDragGesture: true,
  },
  {
    name: 'CrossSection',
    path: 'cross-section',
    component: CrossSectionScreen,
    hasDragGesture: true,
  },
  { name: 'SectionLine', path: 'cross-section/line', component: SectionLineSheet, isSheet: true },
  { name: 'PanePicker', path: 'panes/:paneId', component: PanePickerSheet, isSheet: true },
  { name: 'Cloud', path: 'cloud', component: CloudScreen, hasDragGesture: true },
  { name: 'Spin', path: 'spin', component: SpinScreen, hasDragGesture: true },
  { name: 'Globe', path: 'globe', component: GlobeScreen, hasDragGesture: true },
  { name: 'IslandGuide', path: 'island-guide', component: IslandGuideSheet, isSheet: true },
  { name: 'GlobeGuide', path: 'globe-guide', component: GlobeGuideSheet, isSheet: true },
  { name: 'FeltShaking', path: 'felt-shaking', component: FeltShakingScreen },
  { name: 'VolcanoDetail', path: 'volcanoes/:volcanoId', component: VolcanoDetailScreen },
  { name: 'Notice', path: 'notices/:noticeId', component: NoticeScreen },
  { name: 'Camera', path: 'cameras/:cameraId', component: CameraScreen, hasDragGesture: true },
  { name: 'Feedback', path: 'feedback', component: FeedbackScreen },
  { name: 'Settings', path: 'settings', component: SettingsScreen },
  { name: 'HomePoint', path: 'home-point', component: HomePointScreen, hasDragGesture: true },
  { name: 'Paywall', path: 'plans', component: PaywallScreen },
  { name: 'Terms', path: 'terms', component: TermsScreen },
  { name: 'Privacy', path: 'privacy', component: PrivacyScreen },
  { name: 'About', path: 'about', component: AboutScreen },
];
