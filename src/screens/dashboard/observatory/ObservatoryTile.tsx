import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Skeleton } from '../../../components/ui/Skeleton';
import { Touchable } from '../../../components/ui/Touchable';
import { isQueryUnavailable, useReportStaleness } from '../../../hooks/queries/useReportStaleness';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useNow } from '../../../hooks/useNow';
import { formatRecentTime } from '../../../services/formatting/formatTime';
import { SPACING } from '../../../styles/tokens';

const MIN_TILE_WIDTH = 150;

interface ObservatoryTileProps {
  title: string;
  section: 'status' | 'tilt';
  query: UseQueryResult<{ fetchedAt: number }>;
  /** What the content says, for screen readers. */
  summary?: string;
  badge?: ReactNode;
  /** The time of the content, if it is stale although the report is current. */
  staleTime?: number;
  /** Absent while there is nothing to show. */
  children?: ReactNode;
}

/** A half-width card that opens a section of the Volcanoes tab. */
export function ObservatoryTile({
  title,
  section,
  query,
  summary,
  badge,
  staleTime,
  children,
}: ObservatoryTileProps): ReactElement {
  const navigation = useAppNavigation();
  const { fontScale } = useWindowDimensions();
  const now = useNow();
  const isStale = useReportStaleness(query) !== null;
  const dataTime = staleTime ?? (isStale ? query.data?.fetchedAt : undefined);
  const ageText = dataTime === undefined ? null : `As of ${formatRecentTime(dataTime, now)}`;
  const isLoading = !query.data && !isQueryUnavailable(query);
  const fallbackText = isLoading ? 'Loading' : 'Unavailable';

  const fallback = isLoading ? (
    <>
      <Skeleton width="60%" height={26} />
      <Skeleton height={36} />
    </>
  ) : (
    <>
      <AppText preset="heading">{fallbackText}</AppText>
      <AppText preset="caption" color="textSecondary">
        {query.data ? 'See the USGS plot' : 'Couldn’t be loaded'}
      </AppText>
    </>
  );
  return (
    <Touchable
      label={[`${title}: ${summary ?? fallbackText}`, ageText].filter(Boolean).join('. ')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Volcanoes', params: { section } })}
      style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
    >
      <Card style={styles.card}>
        <View style={styles.header}>
          <AppText preset="caption" color="textSecondary">
            {title}
          </AppText>
          {badge}
        </View>
        {children ?? fallback}
        {ageText !== null && (
          <AppText preset="footnote" color="warning">
            {ageText}
          </AppText>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1 },
  card: { flexGrow: 1, gap: SPACING.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 22,
  },
});
