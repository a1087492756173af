import { Portal } from '@gorhom/portal';
import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useId, useState } from 'react';
import { BackHandler, Keyboard } from 'react-native';

import { durations } from '../../theme';
import { useHiddenBackground } from './SheetHost';
import { SheetPanel, type SheetContent } from './SheetPanel';

export interface SheetProps extends SheetContent {
  isOpen: boolean;
  /** Called when the user dismisses the sheet or leaves its screen. It must clear `isOpen`. */
  onClose: () => void;
  /** Pass `false` while a request is in flight. */
  isDismissible?: boolean;
}

/** A modal bottom sheet as tall as its content, which scrolls if it exceeds the window. */
export function Sheet({ isOpen, onClose, isDismissible = true, ...content }: SheetProps) {
  const sheetId = useId();
  const navigation = useContext(NavigationContext);
  const { isMounted, openCount } = usePresence(isOpen);
  useHiddenBackground(isOpen);

  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (isDismissible) {
        close();
      }
      return true;
    });
    const removeBlurListener = navigation?.addListener('blur', () => close());
    return () => {
      backSubscription.remove();
      removeBlurListener?.();
    };
  }, [isOpen, isDismissible, navigation]);

  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    Keyboard.dismiss();
    return () => Keyboard.dismiss();
  }, [isOpen]);

  if (!isMounted) {
    return null;
  }
  // The host renders its portals as an array without keys of its own.
  return (
    <Portal key={openCount}>
      <NavigationContext key={`${sheetId}-${openCount}`} value={navigation}>
        <SheetPanel isOpen={isOpen} isDismissible={isDismissible} onClose={onClose} {...content} />
      </NavigationContext>
    </Portal>
  );
}

/** Keeps the sheet mounted for its closing animation. `openCount` gives each opening new state. */
function usePresence(isOpen: boolean) {
  const [presence, setPresence] = useState({ wasOpen: isOpen, isMounted: isOpen, openCount: 0 });
  if (isOpen !== presence.wasOpen) {
    const openCount = presence.openCount + (isOpen ? 1 : 0);
    setPresence({ wasOpen: isOpen, isMounted: true, openCount });
  }

  const isClosing = presence.isMounted && !isOpen;
  useEffect(() => {
    if (!isClosing) {
      return undefined;
    }
    const timer = setTimeout(
      () => setPresence(current => ({ ...current, isMounted: false })),
      durations.slow,
    );
    return () => clearTimeout(timer);
  }, [isClosing]);

  return presence;
}
