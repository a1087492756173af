import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { memo, useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radii, spacing, timings } from '../../theme';
import { Overline } from '../Overline';
import { useBottomInset } from '../Screen';
import { Text } from '../Text';
import { Title } from '../Title';

const SCRIM_OPACITY = 0.55;

export interface SheetContent {
  title: string;
  overline?: string;
  message?: string;
  children?: ReactNode;
}

interface SheetPanelProps extends SheetContent {
  isOpen: boolean;
  isDismissible: boolean;
  onClose: () => void;
}

// The library's own background and handle announce themselves as adjustable controls.
function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle() {
  return <View style={useStyles().handle} />;
}

/** Keeps its last content while closing, so that the caller can clear its state at once. */
const SheetBody = memo(
  function SheetBody({ title, overline, message, children }: SheetContent & { isOpen: boolean }) {
    const styles = useStyles();
    return (
      <>
        <View style={styles.header}>
          {overline ? <Overline align="center">{overline}</Overline> : null}
          <Title variant="heading" align="center">
            {title}
          </Title>
          {message ? (
            <Text color="textSecondary" align="center">
              {message}
            </Text>
          ) : null}
        </View>
        {children}
      </>
    );
  },
  (_previousProps, nextProps) => !nextProps.isOpen,
);

export function SheetPanel({ isOpen, isDismissible, onClose, ...content }: SheetPanelProps) {
  const styles = useStyles();
  const sheetRef = useRef<BottomSheet>(null);
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const animatedIndex = useSharedValue(-1);
  const scrimStyle = useAnimatedStyle(() => ({
    opacity: SCRIM_OPACITY * Math.min(1, animatedIndex.get() + 1),
  }));

  useEffect(() => {
    if (!isOpen) {
      sheetRef.current?.forceClose();
    }
  }, [isOpen]);

  // The iOS number pad has no key that hides it, so this press must not discard what was typed.
  function handleScrimPress() {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else onClose();
  }

  return (
    <View
      role="dialog"
      aria-label={content.title}
      aria-modal={isOpen}
      aria-hidden={!isOpen}
      onAccessibilityEscape={isDismissible ? onClose : undefined}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}>
        <Pressable
          role="button"
          aria-label="Dismiss"
          disabled={!isDismissible}
          onPress={handleScrimPress}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        animationConfigs={timings.slow}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        enablePanDownToClose={isDismissible}
        enableBlurKeyboardOnGesture
        keyboardBlurBehavior="restore"
        topInset={top + spacing.sm}
        onClose={isOpen ? onClose : undefined}>
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}>
          <SheetBody isOpen={isOpen} {...content} />
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  closing: { pointerEvents: 'none' },
  scrim: { backgroundColor: colors.scrim },
  background: {
    marginHorizontal: -1,
    marginBottom: -1,
    borderWidth: 1,
    borderColor: colors.border,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
    opacity: 0.55,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  header: { gap: spacing.xs, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
}));
