import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { StateMessage } from '../../components/ui/StateMessage';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { findFaqCategory, findFaqEntry } from '../../services/faq/faqCategories';
import { SAFETY_GUIDES } from '../../services/faq/safetyGuides';
import type { RouteParameters } from '../../types/navigation';
import { AnswerPage } from './AnswerPage';
import { CategoryPage } from './CategoryPage';
import { SafetyGuidePage } from './SafetyGuidePage';

/** The content of a `ScrollContent`. A link can supply any string as `kind` and `id`. */
export function FaqPage({ kind, id }: RouteParameters['FaqPage']): ReactElement {
  const navigation = useAppNavigation();

  const category = kind === 'category' && findFaqCategory(id);
  if (category) return <CategoryPage category={category} />;

  const entry = kind === 'answer' && findFaqEntry(Number(id));
  if (entry) return <AnswerPage entry={entry} />;

  const guide = kind === 'guide' && SAFETY_GUIDES.find((candidate) => candidate.id === id);
  if (guide) return <SafetyGuidePage guide={guide} />;

  return (
    <StateMessage
      icon={SearchX}
      title="That page isn’t here"
      message="The link may be mistyped, or made for a newer version of Ōlaʻi."
      action={{ label: 'Browse all questions', onPress: () => navigation.popTo('Faq') }}
    />
  );
}
