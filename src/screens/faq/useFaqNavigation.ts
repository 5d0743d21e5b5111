import { createContext, useContext } from 'react';
import { Keyboard } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { FaqPageReference } from '../../types/faq';

interface DetailPane {
  page: FaqPageReference;
  openPage: (page: FaqPageReference) => void;
}

/** Null on a phone, where each page is a screen. */
export const DetailPaneContext = createContext<DetailPane | null>(null);

interface FaqNavigation {
  /** Opens `page` in the detail pane if there is one, and otherwise as a screen. */
  openPage: (page: FaqPageReference) => void;
  /** Returns whether the detail pane shows `page`. */
  isPageOpen: (page: FaqPageReference) => boolean;
}

export function useFaqNavigation(): FaqNavigation {
  const navigation = useAppNavigation();
  const detailPane = useContext(DetailPaneContext);
  return {
    openPage: (page) => {
      Keyboard.dismiss();
      if (detailPane) detailPane.openPage(page);
      else navigation.push('FaqPage', page);
    },
    isPageOpen: ({ kind, id }) => detailPane?.page.kind === kind && detailPane.page.id === id,
  };
}
