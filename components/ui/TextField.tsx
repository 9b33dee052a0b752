import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';
import {
  FONT_FAMILY,
  FONT_SIZE,
  MAX_FONT_SCALE,
  RADIUS,
  SPACING,
  TOUCH_SIZE,
} from '@/utils/theme/tokens';

const MULTILINE_HEIGHT = 160;

type InputProps = Omit<TextInputProps, 'style'> & { ref?: Ref<TextInput>; isLarge?: boolean };

/** An input without a frame. Autofill is off because it could save the text to a cloud account. */
export function Input({ isLarge = false, ...props }: InputProps): ReactElement {
  const { colors } = useTheme();
  return (
    <TextInput
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      importantForAutofill="no"
      spellCheck={false}
      textContentType="none"
      disableFullscreenUI
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      style={[
        styles.input,
        isLarge && styles.large,
        props.multiline && styles.multiline,
        { color: colors.text },
      ]}
      {...props}
    />
  );
}

export type TextFieldProps = InputProps & {
  label: string;
  errorMessage?: string;
  /** Marks the frame when the caller renders the `FieldError` elsewhere, such as below a row. */
  isInvalid?: boolean;
  trailing?: ReactNode;
};

export function TextField({
  label,
  errorMessage,
  isInvalid = Boolean(errorMessage),
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validColor = isFocused ? colors.accent : colors.textMuted;
  const borderColor = isInvalid ? colors.danger : validColor;

  return (
    <View style={styles.field}>
      <Text aria-hidden size="caption" weight="medium" color="textMuted">
        {label}
      </Text>
      <View
        style={[
          styles.frame,
          { backgroundColor: colors.surface, borderColor, outlineColor: borderColor },
          (isFocused || isInvalid) && styles.outlined,
        ]}
      >
        <Input
          aria-label={label}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  frame: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: RADIUS.field },
  outlined: { outlineWidth: 1, outlineStyle: 'solid' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE.minimum,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    fontFamily: FONT_FAMILY.regular,
    fontSize: FONT_SIZE.body,
  },
  large: { fontFamily: FONT_FAMILY.semibold, fontSize: FONT_SIZE.heading },
  multiline: { height: MULTILINE_HEIGHT, paddingVertical: SPACING.md, textAlignVertical: 'top' },
});
