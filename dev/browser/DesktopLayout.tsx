import { useEffect, useRef, useState, type CSSProperties } from 'react';

import { themes } from '../../src/theme';
import { DevPanel } from '../panel/DevPanel';
import type { Preview } from './createPreview';

const { colors } = themes.dark;

/** Runs the app in a phone-sized frame, so that it measures a phone-sized window. */
export function DesktopLayout() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [preview, setPreview] = useState<Preview>();

  useEffect(() => {
    function handleMessage({ data }: MessageEvent) {
      if (data === 'previewStarted') setPreview(frameRef.current?.contentWindow?.godwitPreview);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  return (
    <div style={styles.page}>
      <iframe ref={frameRef} title="Godwit" src={location.href} style={styles.phone} />
      <aside style={styles.panel}>{preview && <DevPanel devContext={preview} />}</aside>
    </div>
  );
}

const styles = {
  page: {
    alignItems: 'center',
    background: colors.surfaceMuted,
    display: 'flex',
    flex: 1,
    gap: 24,
    justifyContent: 'center',
    padding: 16,
  },
  phone: {
    border: '10px solid black',
    borderRadius: 56,
    flexShrink: 0,
    height: 844,
    maxHeight: 'calc(100% - 20px)',
    width: 390,
  },
  panel: {
    borderRadius: 22,
    display: 'flex',
    height: 864,
    maxHeight: '100%',
    overflow: 'hidden',
    width: 420,
  },
} satisfies Record<string, CSSProperties>;
