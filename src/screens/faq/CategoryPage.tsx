import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { LinkRow } from '../../components/ui/LinkRow';
import { ListGroup } from '../../components/ui/ListGroup';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { formatCount } from '../../services/formatting/formatNumber';
import type { FaqCategory, FaqSource } from '../../types/faq';
import { QuestionList } from './QuestionList';

/** A source's title has the form `Publisher: Page`, or names only the page. */
function SourceRow({ title, url }: FaqSource): ReactElement {
  const [publisher, ...pageParts] = title.split(': ');
  if (pageParts.length === 0) return <LinkRow title={title} url={url} />;
  return <LinkRow title={pageParts.join(': ')} subtitle={publisher} url={url} />;
}

export function CategoryPage({ category }: { category: FaqCategory }): ReactElement {
  const { title, entries, sources } = category;
  return (
    <>
      <View>
        <AppText preset="title" role="heading">
          {title}
        </AppText>
        <AppText color="textSecondary">
          {formatCount(entries.length, 'question')} · {formatCount(sources.length, 'source')}
        </AppText>
      </View>
      <QuestionList entries={entries} />
      <SectionHeader title="Sources" />
      <ListGroup>
        {sources.map((source) => (
          <SourceRow key={source.url} {...source} />
        ))}
      </ListGroup>
    </>
  );
}
