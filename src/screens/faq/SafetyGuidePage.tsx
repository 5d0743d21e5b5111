import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmergencyLinks } from '../../components/quakes/EmergencyLinks';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { LinkRow } from '../../components/ui/LinkRow';
import { ListGroup } from '../../components/ui/ListGroup';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { findFaqEntry } from '../../services/faq/faqCategories';
import { SPACING } from '../../styles/tokens';
import type { SafetyGuide } from '../../types/faq';
import { HAZARD_ICONS } from './faqIcons';
import { QuestionList } from './QuestionList';

export function SafetyGuidePage({ guide }: { guide: SafetyGuide }): ReactElement {
  const icon = HAZARD_ICONS[guide.id];
  return (
    <>
      <View style={styles.heading}>
        <View style={styles.hazard}>
          <Icon icon={icon} color="data" />
          <AppText preset="bodyStrong" color="textSecondary">
            {guide.title}
          </AppText>
        </View>
        <AppText preset="title" role="heading">
          {guide.headline}
        </AppText>
        <AppText color="textSecondary">If someone is hurt or in danger, call 911.</AppText>
      </View>
      <ListGroup>
        {guide.steps.map(({ title, text }, stepIndex) => (
          <View key={title} accessible style={styles.step}>
            <AppText preset="metric" color="data" style={styles.stepNumber}>
              {stepIndex + 1}
            </AppText>
            <View style={styles.stepText}>
              <AppText preset="bodyStrong">{title}</AppText>
              <AppText color="textSecondary">{text}</AppText>
            </View>
          </View>
        ))}
      </ListGroup>
      <SectionHeader title="Official information" />
      {guide.link && (
        <ListGroup>
          <LinkRow icon={icon} {...guide.link} />
        </ListGroup>
      )}
      <EmergencyLinks />
      <SectionHeader title="More detail" />
      <QuestionList entries={guide.entryIds.flatMap((entryId) => findFaqEntry(entryId) ?? [])} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs },
  hazard: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  step: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
  stepNumber: { minWidth: 18 },
  stepText: { flex: 1, gap: 2 },
});
