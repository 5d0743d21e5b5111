import Waves from 'lucide-react-native/icons/waves-horizontal';
import type { ReactElement } from 'react';
import { Notice } from '../ui/Notice';

export function TsunamiAdvice(): ReactElement {
  return (
    <Notice
      tone="danger"
      icon={Waves}
      title="After strong shaking, leave the coast"
      message="A local tsunami can arrive within minutes. Go inland or to high ground as soon as the shaking stops. Don’t wait for a siren or a warning. At the shore, leave after any quake you feel."
    />
  );
}
