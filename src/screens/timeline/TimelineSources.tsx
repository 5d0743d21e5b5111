import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { LinkRow } from '../../components/ui/LinkRow';
import { ListGroup } from '../../components/ui/ListGroup';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { HVO_URL } from '../../services/http/officialLinks';
import { SPACING } from '../../styles/tokens';

const GLOBAL_VOLCANISM_PROGRAM_URL = 'https://volcano.si.edu';

export function TimelineSources(): ReactElement {
  return (
    <View style={styles.sources}>
      <SectionHeader title="Sources" />
      <ListGroup>
        <LinkRow
          title="Smithsonian Global Volcanism Program"
          subtitle="Dates and vents of earlier eruptions"
          url={GLOBAL_VOLCANISM_PROGRAM_URL}
        />
        <LinkRow
          title="USGS Hawaiian Volcano Observatory"
          subtitle="Recent eruptions and size estimates, with the National Park Service"
          url={HVO_URL}
        />
      </ListGroup>
      <AppText preset="footnote" color="textTertiary">
        Written records begin in 1823, and Hawaiian oral tradition tells of many earlier eruptions.
        Prehistoric ones are listed only for Mauna Kea. Their radiocarbon dates are uncalibrated, so
        calendar dates may differ by centuries.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  sources: { gap: SPACING.md },
});
