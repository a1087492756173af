import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAppDispatch } from '../store/hooks';
import type { AppThunk } from '../store/types';

/** Dispatches `createRefreshThunk()` each time the screen gains focus. Pass a stable function. */
export function useRefreshOnFocus(createRefreshThunk: () => AppThunk<Promise<void>>): void {
  const dispatch = useAppDispatch();
  useFocusEffect(
    useCallback(() => {
      void dispatch(createRefreshThunk());
    }, [dispatch, createRefreshThunk]),
  );
}
