import type { CSSProperties } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { App } from '../../src/App';
import { ServicesContext } from '../../src/hooks/useServices';
import { useNow } from '../../src/hooks/useNow';
import { formatTime } from '../../src/lib';
import { fonts } from '../../src/theme';
import type { Preview } from './createPreview';
import { NotificationBanner } from './NotificationBanner';

const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

/** The app with what a phone's OS adds: safe areas, status bar and notification banners. */
export function PhoneScreen({ preview }: { preview: Preview }) {
  const { width, height } = useWindowDimensions();

  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={INSETS}>
        <App runtime={preview.runtime} />
        <ServicesContext value={preview.runtime.services}>
          <SystemBars />
        </ServicesContext>
        <NotificationBanner notifications={preview.device.notifications} top={INSETS.top} />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

// The time is CSS content, so that tests that look for a time on screen do not match it.
function SystemBars() {
  return (
    <div id="system-bars" aria-hidden style={styles.overlay}>
      <div data-time={formatTime(useNow())} style={styles.time} />
      <div style={styles.homeIndicator} />
    </div>
  );
}

const styles = {
  overlay: { inset: 0, mixBlendMode: 'difference', pointerEvents: 'none', position: 'fixed' },
  time: { color: 'white', fontFamily: fonts.semibold, fontSize: 16, margin: '16px 34px' },
  homeIndicator: {
    background: 'white',
    borderRadius: 3,
    bottom: 8,
    height: 5,
    left: 'calc(50% - 67px)',
    position: 'absolute',
    width: 134,
  },
} satisfies Record<string, CSSProperties>;
