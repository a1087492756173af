import { useState } from 'react';

import { getErrorMessage } from '../../api/apiError';
import { usePreviewAccountDeletionQuery } from '../../api/generated';
import {
  Banner,
  Button,
  ErrorState,
  Overline,
  Screen,
  ScreenHeader,
  SkeletonRows,
} from '../../components';
import { useNow } from '../../hooks/useNow';
import { isDeviceZoneDifferent, MILLISECONDS_PER_HOUR } from '../../lib';
import type { RootScreenProps } from '../../navigation/types';
import { DeletionSheet } from './DeletionSheet';
import { DeletionSummary } from './DeletionSummary';
import { useMemberOrLeave } from './useMemberOrLeave';

export function DeleteAccountScreen({ navigation }: RootScreenProps<'DeleteAccount'>) {
  const user = useMemberOrLeave();
  const now = useNow(MILLISECONDS_PER_HOUR);
  const [isConfirming, setIsConfirming] = useState(false);
  const { data, error, isFetching, refetch } = usePreviewAccountDeletionQuery(undefined, {
    refetchOnMountOrArgChange: true,
    skip: !user,
  });
  // A cached preview can omit a booking or voucher, so only a current one is shown.
  const preview = isFetching || error ? undefined : data;
  const hasFailed = Boolean(error) && !isFetching;

  return (
    <Screen
      header={
        <ScreenHeader
          title="Delete account"
          subtitle={isDeviceZoneDifferent(now) ? 'Auckland time' : undefined}
          onBack={() => navigation.goBack()}
        />
      }
      footer={
        preview && (
          <Button
            variant="destructive"
            label="Delete my account"
            onPress={() => setIsConfirming(true)}
          />
        )
      }>
      {!hasFailed && (
        <Banner message="Deleting your account is permanent. Check what happens first." />
      )}
      {isFetching && (
        <>
          <Overline>checking your account</Overline>
          <SkeletonRows label="Checking your bookings and rewards" rowCount={4} />
        </>
      )}
      {hasFailed && (
        <ErrorState
          title="We couldn’t check your account"
          message={getErrorMessage(error)}
          onRetry={() => void refetch()}
        />
      )}
      {preview && user && <DeletionSummary preview={preview} user={user} />}
      <DeletionSheet isOpen={isConfirming} onClose={() => setIsConfirming(false)} />
    </Screen>
  );
}
