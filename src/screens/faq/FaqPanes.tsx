import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pill } from '../../components/ui/Pill';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { useTheme } from '../../hooks/useTheme';
import { FAQ_CATEGORIES } from '../../services/faq/faqCategories';
import type { FaqPageReference } from '../../types/faq';
import { FaqPage } from './FaqPage';
import { DetailPaneContext } from './useFaqNavigation';

const INITIAL_PAGE: FaqPageReference = { kind: 'category', id: FAQ_CATEGORIES[0].id };
const MIN_LIST_WIDTH = 300;

/** Shows `children` beside a detail pane, which has a back stack of its own. */
export function FaqPanes({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const [pageStack, setPageStack] = useState([INITIAL_PAGE]);
  const [page, ...previousPages] = pageStack;
  return (
    <View style={styles.panes}>
      <View style={[styles.listPane, { borderColor: colors.border }]}>
        <DetailPaneContext value={{ page, openPage: (nextPage) => setPageStack([nextPage]) }}>
          {children}
        </DetailPaneContext>
      </View>
      <View style={styles.detailPane}>
        <DetailPaneContext
          value={{ page, openPage: (nextPage) => setPageStack([nextPage, ...pageStack]) }}
        >
          <ScrollContent key={`${page.kind}/${page.id}`}>
            {previousPages.length > 0 && (
              <Pill
                text="Previous page"
                icon={ChevronLeft}
                onPress={() => setPageStack(previousPages)}
                style={styles.backButton}
              />
            )}
            <FaqPage {...page} />
          </ScrollContent>
        </DetailPaneContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { flex: 2, minWidth: MIN_LIST_WIDTH, borderRightWidth: 1 },
  detailPane: { flex: 3 },
  backButton: { alignSelf: 'flex-start' },
});
