import { useEffect } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import FlashMessage, {
  hideMessage,
  showMessage,
  type MessageComponentProps,
} from 'react-native-flash-message';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, durations, radii, spacing, useIsLargeTextLayout } from '../../theme';
import { IconTile } from '../IconTile';
import { Text } from '../Text';

const TOAST_DURATION_MS = 4000;
const ERROR_TOAST_DURATION_MS = 6000;

const MESSAGE_TYPES = {
  success: 'success',
  info: 'info',
  warning: 'warning',
  error: 'danger',
} as const;

export interface ToastOptions {
  message: string;
  description?: string;
  tone?: keyof typeof MESSAGE_TYPES;
}

let latestToastId = 0;

/**
 * Shows a toast in the mounted `ToastHost`, or nothing when no UI is mounted. The returned function
 * hides this toast early, and has no effect once another has replaced it.
 */
export function showToast({ message, description, tone = 'success' }: ToastOptions): () => void {
  latestToastId += 1;
  const toastId = latestToastId;
  AccessibilityInfo.announceForAccessibility([message, description].filter(Boolean).join(' '));
  showMessage({
    message,
    description,
    type: MESSAGE_TYPES[tone],
    duration: tone === 'error' ? ERROR_TOAST_DURATION_MS : TOAST_DURATION_MS,
  });
  return () => {
    if (toastId === latestToastId) hideToast();
  };
}

export function hideToast() {
  hideMessage();
}

function ToastIcon({ type }: { type: string | undefined }) {
  switch (type) {
    case 'success':
      return <IconTile shape="circle" size={32} tone="solid" icon="check" />;
    case 'danger':
      return <IconTile shape="circle" size={32} tone="error" icon="alert-circle-outline" />;
    case 'warning':
      return <IconTile shape="circle" size={32} tone="warning" icon="alert-outline" />;
    default:
      return <IconTile shape="circle" size={32} tone="info" icon="information-outline" />;
  }
}

function ToastMessage({ message: toast }: MessageComponentProps) {
  const { message, description, type } = toast;
  const styles = useStyles();
  const isLargeText = useIsLargeTextLayout();
  const { top } = useSafeAreaInsets();

  // The library's own `autoHide` timer is not cleared when the host unmounts.
  useEffect(() => {
    const timer = setTimeout(hideToast, toast.duration);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <Animated.View
      entering={FadeInUp.duration(durations.normal)}
      exiting={FadeOutUp.duration(durations.fast)}>
      <Pressable
        role="alert"
        onPress={hideToast}
        style={[styles.toast, { marginTop: top + spacing.xs }]}>
        {!isLargeText && <ToastIcon type={type} />}
        <View style={styles.text}>
          <Text variant="labelSmall">{message}</Text>
          {description ? <Text variant="caption">{description}</Text> : null}
        </View>
      </Pressable>
    </Animated.View>
  );
}

/** Not `animated`: the library drops a toast that is shown while the previous one animates out. */
export function ToastHost() {
  return (
    <FlashMessage
      position="top"
      autoHide={false}
      animated={false}
      MessageComponent={ToastMessage}
    />
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.gutter,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  text: { flex: 1 },
}));
