import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { MAX_CONTROL_FONT_SCALE, MIN_TOUCH_TARGET, RADII, SPACING } from '../../styles/tokens';
import { FONT_FAMILIES, TEXT_PRESETS } from '../../styles/typography';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  label: string;
  placeholder: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({
  label,
  placeholder,
  value,
  onChange,
}: SearchFieldProps): ReactElement {
  const { name: themeName, colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = isFocused ? colors.accent : colors.surfaceRaised;
  return (
    <View style={[styles.field, { backgroundColor: colors.surfaceRaised, borderColor }]}>
      <Icon icon={Search} color="textTertiary" size="sm" />
      <TextInput
        role="searchbox"
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        placeholder={placeholder}
        placeholderTextColor={colors.textTertiary}
        keyboardAppearance={themeName}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={[styles.input, { color: colors.text }]}
      />
      {value !== '' && (
        <Touchable label="Clear search" onPress={() => onChange('')} style={styles.clearButton}>
          <Icon icon={X} color="textSecondary" size="sm" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    height: MIN_TOUCH_TARGET,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 0,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_PRESETS.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  clearButton: { alignItems: 'center' },
});
