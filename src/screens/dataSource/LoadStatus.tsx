import { useAtomValue } from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { Notice } from '../../components/ui/Notice';
import { sourceLoadAtom } from '../../hooks/atoms/sourceLoadAtoms';
import { LoadProgressCard } from './LoadProgressCard';

export function LoadStatus(): ReactElement | null {
  const load = useAtomValue(sourceLoadAtom);
  if (load.state === 'idle' || load.state === 'waiting') return null;
  if (load.state === 'failed') return <Notice tone="danger" icon={CircleAlert} {...load.failure} />;
  return <LoadProgressCard load={load} />;
}
