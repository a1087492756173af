import { memo, useState } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing, useIsLargeTextLayout } from '../../theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { TextField, type TextFieldProps } from '../Input';

const MAXIMUM_QUERY_LENGTH = 100;

interface SearchFieldProps extends Omit<TextFieldProps, 'style' | 'onFocus' | 'onBlur'> {
  /** The accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onFocusChange?: (isFocused: boolean) => void;
}

// The icon and the button are memoised, so that a keystroke re-renders only the input.
const SearchIcon = memo(Icon);

const ClearButton = memo(function ClearButton({
  isVisible,
  onChangeText,
}: { isVisible: boolean } & Pick<SearchFieldProps, 'onChangeText'>) {
  const styles = useStyles();
  // Hidden, not unmounted: mounting its animation would slow the first keystroke.
  return (
    <View style={!isVisible && styles.hidden}>
      <IconButton
        variant="plain"
        icon="close-circle"
        label="Clear search"
        onPress={() => onChangeText('')}
      />
    </View>
  );
});

export const SearchField = memo(function SearchField({
  label,
  placeholder,
  value,
  onChangeText,
  onFocusChange,
  ...props
}: SearchFieldProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeTextLayout();
  const [isFocused, setIsFocused] = useState(false);

  function changeFocus(hasFocus: boolean) {
    setIsFocused(hasFocus);
    onFocusChange?.(hasFocus);
  }

  return (
    <View style={[styles.frame, isFocused && styles.focused]}>
      <SearchIcon name="magnify" color="textSecondary" />
      <TextField
        role="searchbox"
        aria-label={label}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAXIMUM_QUERY_LENGTH}
        placeholder={isLargeText ? 'Search' : placeholder}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => changeFocus(true)}
        onBlur={() => changeFocus(false)}
        {...props}
      />
      <ClearButton isVisible={value !== ''} onChangeText={onChangeText} />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + spacing.xxs,
    minHeight: 48,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderWidth: 1.5,
    borderColor: colors.surface,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  hidden: { display: 'none' },
  focused: { borderColor: colors.primary },
}));
