import type { ReactElement } from 'react';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import type { FaqEntry } from '../../types/faq';
import { useOpenFaqPage } from './useOpenFaqPage';

export function QuestionList({ entries }: { entries: FaqEntry[] }): ReactElement {
  const openPage = useOpenFaqPage();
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
