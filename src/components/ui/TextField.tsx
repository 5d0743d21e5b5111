import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { MIN_TOUCH_TARGET, RADII, SPACING } from '../../styles/tokens';
import { FONT_FAMILIES, TEXT_PRESETS } from '../../styles/typography';
import { AppText } from './AppText';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string;
  /** Appears opposite the label; for example a unit or a character count. */
  hint?: string;
  ref?: Ref<TextInput>;
}

/** A labelled input with its error directly below the label, where a keyboard cannot cover it. */
export function TextField({
  label,
  error,
  hint,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { name: themeName, colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);
  const validBorderColor = isFocused ? colors.accent : colors.border;
  const colorStyle = {
    color: colors.text,
    backgroundColor: colors.background,
    borderColor: error === undefined ? validBorderColor : colors.danger,
  };
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText preset="captionStrong" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
        {hint !== undefined && (
          <AppText preset="caption" color="textTertiary">
            {hint}
          </AppText>
        )}
      </View>
      {error !== undefined && (
        <AppText preset="caption" color="danger" role="alert" aria-live="polite">
          {error}
        </AppText>
      )}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textTertiary}
        keyboardAppearance={themeName}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, colorStyle]}
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  labelRow: { flexDirection: 'row', gap: SPACING.md },
  label: { flex: 1 },
  input: {
    minHeight: MIN_TOUCH_TARGET,
    padding: SPACING.md,
    borderRadius: RADII.field,
    borderWidth: 1,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_PRESETS.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 132, maxHeight: 220, paddingTop: SPACING.md, verticalAlign: 'top' },
});
