import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { Skeleton } from '../../components/ui/Skeleton';
import { findFaqCategory } from '../../services/faq/faqCategories';
import { findRelatedEntries } from '../../services/faq/findRelatedEntries';
import { splitAnswer } from '../../services/faq/splitAnswer';
import { RADII } from '../../styles/tokens';
import type { FaqEntry } from '../../types/faq';
import { getCategoryIcon } from './faqIcons';
import { QuestionList } from './QuestionList';
import { useFaqIndex } from './useFaqIndex';
import { useFaqNavigation } from './useFaqNavigation';

const RELATED_SKELETON_HEIGHT = 250;

export function AnswerPage({ entry }: { entry: FaqEntry }): ReactElement {
  const { openPage } = useFaqNavigation();
  const index = useFaqIndex();
  const relatedEntries = useMemo(() => index && findRelatedEntries(index, entry), [index, entry]);
  const category = findFaqCategory(entry.category);
  const { lead, details } = splitAnswer(entry.answer);
  return (
    <>
      <AppText preset="title" role="heading">
        {entry.question}
      </AppText>
      <Card>
        <AppText preset="headerTitle" selectable style={styles.paragraph}>
          {lead}
        </AppText>
        <AppText color="textSecondary" selectable style={styles.paragraph}>
          {details}
        </AppText>
      </Card>
      <SectionHeader title="Related questions" />
      {relatedEntries ? (
        <QuestionList entries={relatedEntries} />
      ) : (
        <Skeleton height={RELATED_SKELETON_HEIGHT} radius={RADII.card} />
      )}
      {category && (
        <ListGroup>
          <ListRow
            icon={getCategoryIcon(category.id)}
            title={category.title}
            subtitle={`All ${category.entries.length} questions and their sources`}
            onPress={() => openPage({ kind: 'category', id: category.id })}
          />
        </ListGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  paragraph: { lineHeight: 24 },
});
