import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import BookOpen from 'lucide-react-native/icons/book-open';
import Camera from 'lucide-react-native/icons/camera';
import Fish from 'lucide-react-native/icons/fish';
import Flame from 'lucide-react-native/icons/flame';
import Flower from 'lucide-react-native/icons/flower';
import Layers from 'lucide-react-native/icons/layers';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mountain from 'lucide-react-native/icons/mountain';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Shield from 'lucide-react-native/icons/shield';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import Wind from 'lucide-react-native/icons/wind';
import type { HazardId } from '../../types/faq';

export const HAZARD_ICONS: Record<HazardId, LucideIcon> = {
  earthquake: Activity,
  tsunami: Waves,
  eruption: Flame,
  vog: Wind,
};

const CATEGORY_ICONS: Partial<Record<string, LucideIcon>> = {
  'earthquake-basics': Activity,
  'hawaii-earthquakes': MapPin,
  safety: Shield,
  tsunamis: Waves,
  'how-volcanoes-work': Flame,
  kilauea: Mountain,
  'mauna-loa': Mountain,
  hualalai: Mountain,
  'mauna-kea': MountainSnow,
  kamaehuakanaloa: Fish,
  'lava-gas-vog': Wind,
  monitoring: RadioTower,
  'island-geology': Layers,
  'island-history': ScrollText,
  'names-and-traditions': Flower,
  visiting: Camera,
  'using-olai': Smartphone,
};

export function getCategoryIcon(categoryId: string): LucideIcon {
  return CATEGORY_ICONS[categoryId] ?? BookOpen;
}
