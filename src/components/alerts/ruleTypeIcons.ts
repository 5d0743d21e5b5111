import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import Flame from 'lucide-react-native/icons/flame';
import Grip from 'lucide-react-native/icons/grip';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mountain from 'lucide-react-native/icons/mountain';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { AlertRuleType } from '../../types/alertRule';

export const RULE_TYPE_ICONS: Record<AlertRuleType, LucideIcon> = {
  mag: Activity,
  depth: ArrowDownToLine,
  proximity: MapPin,
  swarm: Grip,
  tilt: TrendingUp,
  lava: Mountain,
  fountain: Flame,
};
