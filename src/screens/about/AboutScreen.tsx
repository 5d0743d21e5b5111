import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import appIcon from '../../../assets/brand/splash.png';
import { AppText } from '../../components/ui/AppText';
import { LinkRow } from '../../components/ui/LinkRow';
import { ListGroup } from '../../components/ui/ListGroup';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { useServices } from '../../hooks/DependencyContext';
import { useTheme } from '../../hooks/useTheme';
import { RADII, SPACING } from '../../styles/tokens';
import { DATA_CREDITS } from './dataCredits';

export function AboutScreen(): ReactElement {
  const { config } = useServices();
  const { colors } = useTheme();
  return (
    <Screen header={<ScreenHeader title="About" />}>
      <ScrollContent>
        <View style={styles.identity}>
          <Image source={appIcon} alt="" style={[styles.icon, { borderColor: colors.border }]} />
          <AppText preset="title">Ōlaʻi</AppText>
          <AppText preset="caption" color="textTertiary">
            Version {config.appVersion}
          </AppText>
        </View>
        <AppText color="textSecondary" align="center">
          Ōlaʻi is the Hawaiian word for earthquake. The app is independent of the agencies whose
          data it shows. In an emergency, follow Hawaiʻi County Civil Defense.
        </AppText>
        <SectionHeader title="Data credits" />
        <ListGroup>
          {DATA_CREDITS.map((credit) => (
            <LinkRow key={credit.title} {...credit} />
          ))}
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingTop: SPACING.sm },
  icon: {
    width: 88,
    height: 88,
    marginBottom: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
  },
});
