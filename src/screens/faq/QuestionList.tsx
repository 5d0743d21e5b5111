import type { ReactElement } from 'react';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import type { FaqEntry } from '../../types/faq';
import { useFaqNavigation } from './useFaqNavigation';

export function QuestionList({ entries }: { entries: FaqEntry[] }): ReactElement {
  const { openPage } = useFaqNavigation();
  return (
    <ListGroup>
      {entries.map(({ id, question }) => (
        <ListRow
          key={id}
          title={question}
          onPress={() => openPage({ kind: 'answer', id: String(id) })}
        />
      ))}
    </ListGroup>
  );
}
