import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { ComponentType, Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { getMaximumFontScale, spacing, typography, useTheme } from '../../theme';

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

// The library types its ref as gesture-handler's wrapper, which forwards to the same native input.
const SheetTextInput = BottomSheetTextInput as ComponentType<TextFieldProps>;

/** An unframed, themed text input. Inside a sheet it also lifts the sheet above the keyboard. */
export function TextField({ style, ...props }: TextFieldProps) {
  const { colors, scheme } = useTheme();
  const isInsideSheet = useBottomSheetInternal(true) !== null;
  const Field = isInsideSheet ? SheetTextInput : TextInput;
  return (
    <Field
      cursorColor={colors.primary}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={getMaximumFontScale('input')}
      placeholderTextColor={colors.textSecondary}
      // iOS takes the caret's colour from this. Android would draw an opaque highlight with it.
      selectionColor={Platform.OS === 'ios' ? colors.primary : undefined}
      style={[styles.field, { color: colors.textPrimary }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: spacing.md,
    paddingHorizontal: 0,
    // The surrounding frame shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
