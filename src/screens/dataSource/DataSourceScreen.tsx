import { atom, useAtomValue, useSetAtom } from 'jotai';
import { useEffect, type ReactElement } from 'react';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollContent } from '../../components/ui/ScrollContent';
import {
  dismissLoadResultAtom,
  isSourceLoadingAtom,
  sourceLoadAtom,
} from '../../hooks/atoms/sourceLoadAtoms';
import { HistoricSourceGroup } from './HistoricSourceGroup';
import { LiveSourceGroup } from './LiveSourceGroup';
import { LoadStatus } from './LoadStatus';

/** Changes when `LoadStatus` has something new to show, which scrolls the content back to it. */
const scrollKeyAtom = atom((get) => {
  const { state } = get(sourceLoadAtom);
  return state === 'waiting' ? 'idle' : state;
});

export function DataSourceScreen(): ReactElement {
  const isLoading = useAtomValue(isSourceLoadingAtom);
  const scrollKey = useAtomValue(scrollKeyAtom);
  const dismissLoadResult = useSetAtom(dismissLoadResultAtom);
  useEffect(() => () => dismissLoadResult(), [dismissLoadResult]);

  return (
    <Screen header={<ScreenHeader title="Data source" />}>
      <ScrollContent key={scrollKey}>
        <LoadStatus />
        <LiveSourceGroup isDisabled={isLoading} />
        <HistoricSourceGroup isDisabled={isLoading} />
      </ScrollContent>
    </Screen>
  );
}
