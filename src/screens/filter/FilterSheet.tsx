import { useAtom, useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { AppText } from '../../components/ui/AppText';
import { ListGroup } from '../../components/ui/ListGroup';
import { RadioRow } from '../../components/ui/RadioRow';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { Sheet } from '../../components/ui/Sheet';
import {
  filterAtom,
  historicViewAtom,
  saveHistoricViewAtom,
  saveLiveViewAtom,
  sourceAtom,
} from '../../hooks/atoms/sourceAtoms';
import { RANGE_LABELS } from '../../services/formatting/formatFilter';
import { formatDate } from '../../services/formatting/formatTime';
import { REGION_IDS, REGIONS } from '../../services/geometry/regions';
import { RELATIVE_RANGE_IDS } from '../../services/quakes/timeRanges';
import type { Filter, RegionId } from '../../types/filter';
import { DateRangeFields } from './DateRangeFields';

const RANGE_IDS = { live: RELATIVE_RANGE_IDS, historic: [...RELATIVE_RANGE_IDS, 'all'] as const };

const REGION_DESCRIPTIONS: Record<RegionId, string> = {
  bigIsland: 'Hawaiʻi Island and its coastal waters',
  bigIslandLoihi: 'Adds the undersea volcano, formerly Lōʻihi',
  hawaii: 'From Niʻihau to Hawaiʻi Island',
  world: 'Every earthquake in the source',
};

export function FilterSheet(): ReactElement {
  const source = useAtomValue(sourceAtom);
  const [filter, changeFilter] = useAtom(filterAtom);
  const historicView = useAtomValue(historicViewAtom);
  const saveView = useSetAtom(historicView ? saveHistoricViewAtom : saveLiveViewAtom);

  function applyChanges(changes: Partial<Filter>): void {
    changeFilter(changes);
    saveView();
  }

  return (
    <Sheet title="Filter">
      <SegmentedControl
        label="Time range"
        options={RANGE_IDS[source.kind].map((id) => ({ value: id, label: RANGE_LABELS[id] }))}
        value={typeof filter.range === 'string' ? filter.range : null}
        onChange={(range) => applyChanges({ range })}
      />
      {historicView && (
        <>
          <AppText preset="caption" color="textSecondary">
            Ranges count back from this source’s newest quake, on{' '}
            {formatDate(historicView.source.newestTime)}.
          </AppText>
          <DateRangeFields
            catalog={historicView.catalog}
            range={filter.range}
            onChange={(range) => applyChanges({ range })}
          />
        </>
      )}
      <ListGroup>
        {REGION_IDS.map((region) => (
          <RadioRow
            key={region}
            title={REGIONS[region].label}
            subtitle={REGION_DESCRIPTIONS[region]}
            isSelected={filter.region === region}
            onPress={() => applyChanges({ region })}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
