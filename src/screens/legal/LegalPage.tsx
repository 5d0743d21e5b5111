import MessageSquare from 'lucide-react-native/icons/message-square';
import { Fragment, type ReactElement } from 'react';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export interface LegalSection {
  heading: string;
  paragraphs: string[];
}

interface LegalPageProps {
  title: string;
  summary: string;
  sections: LegalSection[];
}

export function LegalPage({ title, summary, sections }: LegalPageProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <ScrollContent>
        <AppText>{summary}</AppText>
        {sections.map(({ heading, paragraphs }) => (
          <Fragment key={heading}>
            <SectionHeader title={heading} />
            <Card>
              {paragraphs.map((paragraph) => (
                <AppText key={paragraph} color="textSecondary" selectable>
                  {paragraph}
                </AppText>
              ))}
            </Card>
          </Fragment>
        ))}
        <ListGroup>
          <ListRow
            icon={MessageSquare}
            title="Send feedback"
            subtitle="For questions or concerns about this page"
            onPress={() => navigation.navigate('Feedback')}
          />
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}
