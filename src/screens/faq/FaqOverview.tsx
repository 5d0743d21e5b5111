import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleChevronRight from 'lucide-react-native/icons/circle-chevron-right';
import type { ReactElement } from 'react';
import { EmergencyLinks } from '../../components/quakes/EmergencyLinks';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { FAQ_CATEGORIES } from '../../services/faq/faqCategories';
import { formatCount } from '../../services/formatting/formatNumber';
import type { FaqCategory } from '../../types/faq';
import { getCategoryIcon } from './faqIcons';
import { SafetyGuideTiles } from './SafetyGuideTiles';
import { useFaqNavigation } from './useFaqNavigation';

function CategoryRow({ category }: { category: FaqCategory }): ReactElement {
  const { openPage, isPageOpen } = useFaqNavigation();
  const { id, title, entries } = category;
  const page = { kind: 'category', id } as const;
  return (
    <ListRow
      icon={getCategoryIcon(id)}
      title={title}
      label={`${title}, ${formatCount(entries.length, 'question')}`}
      onPress={() => openPage(page)}
      trailing={
        <>
          <AppText preset="caption" color="textSecondary">
            {entries.length}
          </AppText>
          {isPageOpen(page) ? (
            <Icon icon={CircleChevronRight} color="accent" />
          ) : (
            <Icon icon={ChevronRight} color="textTertiary" />
          )}
        </>
      }
    />
  );
}

export function FaqOverview(): ReactElement {
  return (
    <ScrollContent>
      <SectionHeader title="What to do now" />
      <SafetyGuideTiles />
      <SectionHeader title="Topics" />
      <ListGroup>
        {FAQ_CATEGORIES.map((category) => (
          <CategoryRow key={category.id} category={category} />
        ))}
      </ListGroup>
      <SectionHeader title="Official information" />
      <EmergencyLinks />
    </ScrollContent>
  );
}
