import type { ReactElement } from 'react';
import { SceneScreen } from '../../components/scene/SceneScreen';
import { CloudView } from './CloudView';

export function CloudScreen(): ReactElement {
  return (
    <SceneScreen title="3D Cloud" guideRoute="IslandGuide">
      <CloudView />
    </SceneScreen>
  );
}
