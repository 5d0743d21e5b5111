import type { ReactElement } from 'react';
import { SceneScreen } from '../../components/scene/SceneScreen';
import { GlobeView } from './GlobeView';
import { useWorldwideRegion } from './useWorldwideRegion';

export function GlobeScreen(): ReactElement {
  useWorldwideRegion();
  return (
    <SceneScreen title="Globe" guideRoute="GlobeGuide">
      <GlobeView />
    </SceneScreen>
  );
}
