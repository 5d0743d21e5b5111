import { createContext, useContext } from 'react';
import { Keyboard } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { FaqPageReference } from '../../types/faq';

type OpenFaqPage = (page: FaqPageReference) => void;

/** A large screen provides the function that shows a page in its detail pane. */
export const DetailPaneContext = createContext<OpenFaqPage | null>(null);

/** The returned function opens a page in the detail pane if there is one, and else as a screen. */
export function useOpenFaqPage(): OpenFaqPage {
  const navigation = useAppNavigation();
  const openInDetailPane = useContext(DetailPaneContext);
  return (page) => {
    Keyboard.dismiss();
    if (openInDetailPane) openInDetailPane(page);
    else navigation.push('FaqPage', page);
  };
}
