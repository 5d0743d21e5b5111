import BookOpen from 'lucide-react-native/icons/book-open';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FilterPills } from '../../components/quakes/FilterPills';
import { GlobeThumbnail } from '../../components/scene/GlobeThumbnail';
import { CloudThumbnail, SpinThumbnail } from '../../components/scene/IslandThumbnails';
import { SectionThumbnail } from '../../components/section/SectionThumbnail';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { TabHeader } from '../../components/ui/TabHeader';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { FAQ_ENTRY_COUNT } from '../../services/faq/faqEntryCount';
import { MAX_CONTROL_FONT_SCALE, SPACING } from '../../styles/tokens';
import { ExploreTile } from './ExploreTile';
import { EXPLORE_VIEWS } from './exploreViews';

const TILES = [
  { routeName: 'Cloud', view: EXPLORE_VIEWS.cloud, thumbnail: CloudThumbnail },
  { routeName: 'CrossSection', view: EXPLORE_VIEWS.section, thumbnail: SectionThumbnail },
  { routeName: 'Spin', view: EXPLORE_VIEWS.spin, thumbnail: SpinThumbnail },
  { routeName: 'Globe', view: EXPLORE_VIEWS.globe, thumbnail: GlobeThumbnail },
] as const;

/** The Explore tab of a phone. */
export function ExploreMenu(): ReactElement {
  const navigation = useAppNavigation();
  const { fontScale } = useWindowDimensions();
  const cellStyle = fontScale > MAX_CONTROL_FONT_SCALE ? styles.fullCell : styles.halfCell;
  return (
    <Screen
      header={
        <>
          <TabHeader title="Explore" />
          <FilterPills />
        </>
      }
    >
      <ScrollContent>
        <View style={styles.grid}>
          {TILES.map(({ routeName, view, thumbnail }) => (
            <View key={routeName} style={cellStyle}>
              <ExploreTile
                title={view.title}
                subtitle={view.subtitle}
                thumbnail={thumbnail}
                onPress={() => navigation.navigate(routeName)}
              />
            </View>
          ))}
        </View>
        <ListGroup>
          <ListRow {...EXPLORE_VIEWS.trends} onPress={() => navigation.navigate('Trends')} />
          <ListRow
            icon={History}
            title="Eruption timeline"
            subtitle="Five volcanoes, past to present"
            onPress={() => navigation.navigate('Timeline')}
          />
          <ListRow
            icon={BookOpen}
            title="Questions and answers"
            subtitle={`${FAQ_ENTRY_COUNT} answers, available offline`}
            onPress={() => navigation.navigate('Faq')}
          />
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  halfCell: { flexGrow: 1, flexBasis: '40%' },
  fullCell: { flexBasis: '100%' },
});
