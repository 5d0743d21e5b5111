import type { ReactElement } from 'react';
import { SceneScreen } from '../../components/scene/SceneScreen';
import { SpinView } from './SpinView';

export function SpinScreen(): ReactElement {
  return (
    <SceneScreen title="Spin View" guideRoute="IslandGuide">
      <SpinView />
    </SceneScreen>
  );
}
