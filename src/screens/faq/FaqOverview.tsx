import ChevronRight from 'lucide-react-native/icons/chevron-right';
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
import { getCategoryIcon } from './faqIcons';
import { SafetyGuideTiles } from './SafetyGuideTiles';
import { useOpenFaqPage } from './useOpenFaqPage';

export function FaqOverview(): ReactElement {
  const openPage = useOpenFaqPage();
  return (
    <ScrollContent>
      <SectionHeader title="What to do now" />
      <SafetyGuideTiles />
      <SectionHeader title="Topics" />
      <ListGroup>
        {FAQ_CATEGORIES.map(({ id, title, entries }) => (
          <ListRow
            key={id}
            icon={getCategoryIcon(id)}
            title={title}
            label={`${title}, ${formatCount(entries.length, 'question')}`}
            onPress={() => openPage({ kind: 'category', id })}
            trailing={
              <>
                <AppText preset="caption" color="textSecondary">
                  {entries.length}
                </AppText>
                <Icon icon={ChevronRight} color="textTertiary" />
              </>
            }
          />
        ))}
      </ListGroup>
      <SectionHeader title="Official information" />
      <EmergencyLinks />
    </ScrollContent>
  );
}
