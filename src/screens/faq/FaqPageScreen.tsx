import type { ReactElement } from 'react';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollContent } from '../../components/ui/ScrollContent';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { FaqPage } from './FaqPage';

export function FaqPageScreen({ route }: ScreenProps<'FaqPage'>): ReactElement {
  const { kind, id } = route.params;
  const title = kind === 'guide' ? 'What to do now' : 'Questions and answers';
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <ScrollContent key={`${kind}/${id}`}>
        <FaqPage kind={kind} id={id} />
      </ScrollContent>
    </Screen>
  );
}
