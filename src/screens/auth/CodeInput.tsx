import { useState } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';

import { FieldError, Text } from '../../components';
import { createThemedStyles, radii, spacing } from '../../theme';

const CODE_LENGTH = 6;
const LABEL = `${CODE_LENGTH}-digit code`;
const DIGIT_INDEXES = Array.from({ length: CODE_LENGTH }, (_, index) => index);

interface CodeInputProps<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
  /** Called when the last digit is typed, pasted or autofilled. */
  onComplete: () => void;
}

/** One transparent input covers the digit boxes, so that paste and autofill work as usual. */
export function CodeInput<Values extends FieldValues>({
  control,
  name,
  onComplete,
}: CodeInputProps<Values>) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name, rules: { required: `Enter the ${LABEL}.` } });
  const code: string = value;
  const activeIndex = Math.min(code.length, CODE_LENGTH - 1);

  function handleChangeText(text: string) {
    const digits = text.replace(/\D/g, '');
    // Digits that overflow start a new code, so a rejected or partial one need not be deleted.
    const isRestart = digits.length > CODE_LENGTH;
    const nextCode = (isRestart ? digits.replace(code, '') : digits).slice(0, CODE_LENGTH);
    if (nextCode === code) return;
    onChange(nextCode);
    if (nextCode.length === CODE_LENGTH) onComplete();
  }

  return (
    <View style={styles.container}>
      <Text variant="labelSmall">{LABEL}</Text>
      <View>
        <View aria-hidden style={styles.boxes}>
          {DIGIT_INDEXES.map(index => (
            <View
              key={index}
              style={[
                styles.box,
                isFocused && index === activeIndex && styles.activeBox,
                error && styles.invalidBox,
              ]}>
              <Text variant="codeLarge" maxFontSizeMultiplier={1.4}>
                {code[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          ref={ref}
          aria-label={LABEL}
          accessibilityHint={error?.message}
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          inputMode="numeric"
          value={code}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {error?.message ? <FieldError message={error.message} /> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: spacing.xs + spacing.xxs },
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 62,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.banner,
    backgroundColor: colors.surface,
  },
  activeBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.error },
  // iOS sends no touches to a view whose opacity is under 0.01.
  input: { opacity: 0.02, color: 'transparent' },
}));
