import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { radius, spacing } from '@/constants/spacing';
import { fonts } from '@/constants/typography';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { InlineMessage } from './InlineMessage';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps `label` for screen readers only, where a section title already names the field. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  icon?: IconName;
  /** Shown inside the field at its end, such as an `IconButton`. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  icon,
  accessory,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!isLabelHidden && <AppText aria-hidden>{label}</AppText>}
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon name={icon} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.secondaryText}
          selectionColor={colors.primary}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
        />
        {accessory}
      </View>
      {error ? (
        <InlineMessage message={error} />
      ) : (
        hint !== undefined && (
          <AppText variant="caption" color={colors.secondaryText}>
            {hint}
          </AppText>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.inset,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingVertical: spacing.md,
    paddingLeft: 0,
    paddingRight: spacing.md,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
    // The box's border shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multilineInput: { minHeight: 96, maxHeight: 220, textAlignVertical: 'top' },
});
