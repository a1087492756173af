import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import {
  createThemedStyles,
  radii,
  sizes,
  spacing,
  typography,
  useIsLargeTextLayout,
} from '../../theme';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { FieldError } from './FieldError';
import { TextField, type TextFieldProps } from './TextField';

export interface InputProps extends Omit<TextFieldProps, 'style' | 'secureTextEntry'> {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string | null;
  icon?: IconName;
  /** Omitted when large text would cut it off, so `label` must be enough by itself. */
  placeholder?: string;
  trailing?: ReactNode;
  /** `password` masks the text and adds a reveal button; `code` is monospaced. */
  variant?: 'text' | 'password' | 'code';
}

export function Input({
  label,
  hint,
  error,
  icon,
  placeholder,
  trailing,
  variant = 'text',
  onFocus,
  onBlur,
  ...props
}: InputProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeTextLayout();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const isPassword = variant === 'password';

  return (
    <View style={styles.container}>
      <Text variant="labelSmall">{label}</Text>
      <View style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && !isLargeText && <Icon name={icon} color="textSecondary" />}
        <TextField
          aria-label={label}
          accessibilityHint={error ?? hint}
          autoCapitalize={isPassword ? 'none' : undefined}
          autoCorrect={variant === 'text'}
          placeholder={isLargeText ? undefined : placeholder}
          secureTextEntry={isPassword && !isRevealed}
          style={[styles.field, variant === 'code' && styles.code]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {isPassword && (
          <IconButton
            variant="plain"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide password' : 'Show password'}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: spacing.xs + spacing.xxs },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.banner,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  field: { marginRight: spacing.sm },
  code: { fontFamily: typography.code.fontFamily, letterSpacing: typography.code.letterSpacing },
}));
