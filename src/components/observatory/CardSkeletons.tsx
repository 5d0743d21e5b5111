import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../styles/tokens';
import { Card } from '../ui/Card';
import { ListGroup } from '../ui/ListGroup';
import { Skeleton } from '../ui/Skeleton';

/** A card with a heading above a block of `contentHeight`. */
export function CardSkeleton({ contentHeight }: { contentHeight: number }): ReactElement {
  return (
    <Card>
      <Skeleton width="38%" height={22} />
      <Skeleton width="64%" height={12} />
      <Skeleton height={contentHeight} radius={RADII.field} />
    </Card>
  );
}

export function ListSkeleton({
  rowCount,
  rowHeight,
}: {
  rowCount: number;
  rowHeight: number;
}): ReactElement {
  return (
    <ListGroup>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { height: rowHeight }]}>
          <Skeleton width="44%" height={14} />
          <Skeleton width="72%" height={12} />
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', gap: SPACING.sm },
});
