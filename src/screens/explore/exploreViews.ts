import type { LucideIcon } from 'lucide-react-native';
import Box from 'lucide-react-native/icons/box';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Earth from 'lucide-react-native/icons/earth';
import Layers from 'lucide-react-native/icons/layers';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import type { PaneViewId } from '../../types/panes';

interface ExploreView {
  title: string;
  subtitle: string;
  icon: LucideIcon;
  isPaid?: boolean;
}

/** How the tiles of a phone and the pane picker of a large screen present each view. */
export const EXPLORE_VIEWS: Record<PaneViewId, ExploreView> = {
  map: { title: 'Map', subtitle: 'Epicenters from above', icon: MapIcon },
  list: { title: 'Quake List', subtitle: 'Newest, strongest or nearest', icon: List },
  section: { title: 'Cross-Section', subtitle: 'Slice the island', icon: Layers, isPaid: true },
  cloud: { title: '3D Cloud', subtitle: 'Under the island', icon: Box, isPaid: true },
  spin: { title: 'Spin View', subtitle: 'A slow 360° turn', icon: Rotate3d, isPaid: true },
  globe: { title: 'Globe', subtitle: 'Quakes worldwide', icon: Earth, isPaid: true },
  trends: { title: 'Trends', subtitle: 'Rate, depth and magnitude over time', icon: ChartColumn },
};
