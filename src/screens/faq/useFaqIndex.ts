import { atom, useAtomValue } from 'jotai';
import { unwrap } from 'jotai/utils';
import { buildFaqIndex, type FaqIndex } from '../../services/faq/buildFaqIndex';
import { FAQ_CATEGORIES } from '../../services/faq/faqCategories';
import { runTaskInSlices } from '../../services/scheduling/slicedTasks';

const faqIndexAtom = unwrap(atom(() => runTaskInSlices(buildFaqIndex(FAQ_CATEGORIES))));

/** Starts building the index on first use, and returns undefined until it is complete. */
export function useFaqIndex(): FaqIndex | undefined {
  return useAtomValue(faqIndexAtom);
}
