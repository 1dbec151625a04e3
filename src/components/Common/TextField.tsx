import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { borderWidths, colors, radii, spacing, targetSizes } from '../../constants/theme';
import { getScaledTextStyle } from '../../constants/typography';
import { useContainer } from '../../hooks/useContainer';
import { useTextScale } from '../../hooks/useTextScale';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

export type TextFieldProps = Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> & {
  label: string;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
};

export function TextField({ label, hint, error, onChangeText, ...inputProps }: TextFieldProps) {
  const { pin } = useContainer();
  const { fontFamily, fontSize } = getScaledTextStyle('body', useTextScale());
  const [isFocused, setIsFocused] = useState(false);

  function handleChangeText(text: string) {
    // The keyboard's touches do not reach the app.
    pin.recordActivity();
    onChangeText?.(text);
  }

  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <TextInput
        aria-label={label}
        allowFontScaling={false}
        placeholderTextColor={colors.outline}
        selectionColor={colors.brand}
        onChangeText={handleChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          { fontFamily, fontSize },
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
        {...inputProps}
      />
      <FieldError message={error} />
      {hint !== undefined && error === undefined && (
        <AppText variant="caption" color={colors.textSecondary}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  input: {
    minHeight: targetSizes.field,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: borderWidths.thin,
    borderColor: colors.outline,
    borderRadius: radii.control,
    backgroundColor: colors.white,
    color: colors.ink,
  },
  multiline: { minHeight: 2 * targetSizes.field, textAlignVertical: 'top' },
  focused: { outlineWidth: borderWidths.thick, outlineStyle: 'solid', outlineColor: colors.brand },
  invalid: { borderColor: colors.red, borderWidth: borderWidths.thick },
});
