import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes, spacing, useIsLargeTextLayout, type ColorName, type Tone } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { SelectionMark } from '../SelectionMark';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** When less than this width (at 100% text) is left for the text, `trailing` moves under it. */
const MINIMUM_TEXT_WIDTH = 96;
/** Large text needs slightly more, to keep a 13-letter word whole. */
const MINIMUM_LARGE_TEXT_WIDTH = 100;

export interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string | null;
  subtitleColor?: ColorName;
  icon?: IconName;
  iconTone?: Tone;
  /** Replaces `icon`. Both are decorative, and are omitted when text is large. */
  leading?: ReactNode;
  /** Replaces the chevron or selection mark. It may be a control only if the row has no `onPress`. */
  trailing?: ReactNode;
  /** A control beside a pressable row, outside its touch target. */
  action?: ReactNode;
  onPress?: () => void;
  role?: 'button' | 'link' | 'radio' | 'checkbox' | 'switch';
  isChecked?: boolean;
  isDisabled?: boolean;
  hasChevron?: boolean;
  'aria-label'?: string;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleColor,
  icon,
  iconTone,
  leading,
  trailing,
  action,
  onPress,
  role = 'button',
  isChecked,
  isDisabled = false,
  hasChevron = Boolean(onPress) && !trailing && !action && isChecked === undefined,
  'aria-label': accessibleName,
}: ListRowProps) {
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeTextLayout();
  const minimumTextWidth = isLargeText ? MINIMUM_LARGE_TEXT_WIDTH : MINIMUM_TEXT_WIDTH;
  const content = (
    <>
      {!isLargeText && (leading ?? (icon && <IconTile icon={icon} tone={iconTone} />))}
      <View style={styles.body}>
        <View style={[styles.text, { flexBasis: minimumTextWidth * fontScale }]}>
          <Text variant="label" color={isDisabled ? 'textSecondary' : titleColor}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color={subtitleColor}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing}
      </View>
      {isChecked !== undefined && !trailing && <SelectionMark isSelected={isChecked} />}
      {hasChevron && <Icon name="chevron-right" size={20} color="textSecondary" />}
    </>
  );

  return (
    <View style={styles.container}>
      {onPress ? (
        <Touchable
          feedback="highlight"
          role={role}
          aria-label={accessibleName}
          aria-checked={isChecked}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={styles.row}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  text: { flexGrow: 1, flexShrink: 1 },
  action: { paddingRight: spacing.lg },
});
