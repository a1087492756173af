import { api } from '../../api/generated';
import type { AppThunk } from '../types';
import { outletsReceived, outletsRequested, outletsRequestFailed } from './outletsSlice';

/** Never rejects. A failure keeps the stored outlets. */
export function refreshOutlets(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { clock }) => {
    dispatch(outletsRequested());
    const result = await dispatch(
      api.endpoints.listOutlets.initiate(undefined, { forceRefetch: true, subscribe: false }),
    );
    dispatch(
      result.isSuccess
        ? outletsReceived({ outlets: result.data.outlets, fetchedAt: clock.now().toISOString() })
        : outletsRequestFailed(),
    );
  };
}
