import { useAtomValue } from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Sheet } from '../../components/ui/Sheet';
import { filterAtom, sourceAtom } from '../../hooks/atoms/sourceAtoms';
import { useQuakeSelection } from '../../hooks/useQuakeSelection';
import { CSV_FORMAT, GEOJSON_FORMAT } from '../../services/export/exportFormats';
import { describeRange } from '../../services/formatting/formatFilter';
import { formatCount } from '../../services/formatting/formatNumber';
import { useExport } from './useExport';

const FORMAT_ROWS = [
  { format: CSV_FORMAT, icon: Table, title: 'CSV', subtitle: 'For spreadsheets and scripts' },
  {
    format: GEOJSON_FORMAT,
    icon: MapPinned,
    title: 'GeoJSON',
    subtitle: 'For mapping tools, or to load in Ōlaʻi',
  },
];

export function ExportSheet(): ReactElement {
  const { selection } = useQuakeSelection();
  const { range } = useAtomValue(filterAtom);
  const source = useAtomValue(sourceAtom);
  const { state, percent, shareSelection } = useExport();
  const quakeCount = selection.quakeIndexes.length;

  return (
    <Sheet title="Export" closeLabel={state === 'writing' ? 'Cancel' : 'Done'}>
      <AppText color="textSecondary">
        {quakeCount === 0
          ? 'There are no earthquakes to export.'
          : `Your filter selects ${formatCount(quakeCount, 'earthquake')} ${describeRange(range, source.kind)}.`}
      </AppText>
      {state === 'writing' && (
        <Card>
          <AppText preset="bodyStrong">Preparing your file</AppText>
          <ProgressBar label="Preparing your file" percent={percent} />
        </Card>
      )}
      {state === 'failed' && (
        <Notice
          tone="danger"
          icon={CircleAlert}
          title="The file couldn’t be shared"
          message="Free up storage on this device and try again."
        />
      )}
      <ListGroup>
        {FORMAT_ROWS.map(({ format, ...rowProps }) => (
          <ListRow
            key={format.extension}
            {...rowProps}
            isDisabled={state === 'writing' || quakeCount === 0}
            onPress={() => void shareSelection(selection, format)}
          />
        ))}
      </ListGroup>
      <AppText preset="footnote" color="textTertiary">
        Times are in UTC. Depths are in kilometers below sea level.
      </AppText>
    </Sheet>
  );
}
