import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SearchField } from '../../components/ui/SearchField';
import { useIsLargeScreen } from '../../hooks/useIsLargeScreen';
import { FAQ_ENTRY_COUNT } from '../../services/faq/faqEntryCount';
import { SPACING } from '../../styles/tokens';
import { FaqOverview } from './FaqOverview';
import { FaqPanes } from './FaqPanes';
import { SearchResults } from './SearchResults';
import { useFaqIndex } from './useFaqIndex';

export function FaqScreen(): ReactElement {
  const isLargeScreen = useIsLargeScreen();
  const index = useFaqIndex();
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();

  const list = (
    <>
      <View style={styles.search}>
        <SearchField
          label="Search questions"
          placeholder={`Search ${FAQ_ENTRY_COUNT} questions`}
          value={searchText}
          onChange={setSearchText}
        />
      </View>
      {query === '' ? (
        <FaqOverview />
      ) : (
        <SearchResults index={index} query={query} onClearQuery={() => setSearchText('')} />
      )}
    </>
  );
  return (
    <Screen header={<ScreenHeader title="Questions and answers" />}>
      {isLargeScreen ? <FaqPanes>{list}</FaqPanes> : list}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
