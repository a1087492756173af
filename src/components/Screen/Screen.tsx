import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing } from '../../theme';
import { useBottomClearance, useBottomInset } from './useBottomClearance';
import { useRefreshControl } from './useRefreshControl';

interface ScreenProps {
  /** Pinned above the content; usually a `ScreenHeader`. */
  header?: ReactNode;
  /** Pinned below the content, and above the keyboard. */
  footer?: ReactNode;
  /** Pass `false` when `children` holds a list that scrolls itself and adds its own padding. */
  isScrollable?: boolean;
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  onRefresh,
  scrollRef,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const bottomClearance = useBottomClearance();
  const refreshControl = useRefreshControl(onRefresh);
  // The keyboard covers the home indicator, so it may cover the footer's padding for it too.
  const keyboardOffset = footer ? spacing.md - bottomInset : 0;

  return (
    // Android draws edge to edge and does not resize the window, so it needs the padding too.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={keyboardOffset}
      style={styles.screen}>
      <View style={[styles.body, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
        {header}
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[
              styles.content,
              { paddingBottom: footer ? spacing.xl : bottomClearance },
            ]}>
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottomInset }]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.gutter },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
