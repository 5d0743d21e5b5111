import Lock from 'lucide-react-native/icons/lock';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Touchable } from '../../components/ui/Touchable';
import { useIsUnlocked } from '../../hooks/useIsUnlocked';
import { ThemeContext } from '../../hooks/useTheme';
import { THEMES } from '../../styles/themes';
import { SPACING } from '../../styles/tokens';

const THUMBNAIL_HEIGHT = 120;

interface ExploreTileProps {
  title: string;
  subtitle: string;
  thumbnail: ComponentType;
  onPress: () => void;
}

/** Opens a paid view. Its thumbnail draws the filtered quakes, and is dark in both themes. */
export function ExploreTile({
  title,
  subtitle,
  thumbnail: Thumbnail,
  onPress,
}: ExploreTileProps): ReactElement {
  const isLocked = !useIsUnlocked();
  return (
    <Touchable
      label={`${title}, ${subtitle}${isLocked ? ', locked' : ''}`}
      onPress={onPress}
      style={styles.tile}
    >
      <Card isPadded={false} style={styles.tile}>
        <View aria-hidden style={styles.thumbnail}>
          <ThemeContext value={THEMES.dark}>
            <Thumbnail />
            {isLocked && (
              <View style={styles.lock}>
                <Icon icon={Lock} color="textSecondary" size="sm" />
              </View>
            )}
          </ThemeContext>
        </View>
        <View style={styles.text}>
          <AppText preset="bodyStrong">{title}</AppText>
          <AppText preset="caption" color="textSecondary">
            {subtitle}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  thumbnail: {
    height: THUMBNAIL_HEIGHT,
    overflow: 'hidden',
    backgroundColor: THEMES.dark.colors.surface,
    pointerEvents: 'none',
  },
  text: { padding: SPACING.md, paddingTop: 10 },
  lock: { position: 'absolute', right: SPACING.md, bottom: SPACING.sm },
});
