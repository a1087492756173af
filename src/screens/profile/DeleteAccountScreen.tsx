import { useState } from 'react';

import { getErrorMessage } from '../../api/apiError';
import { usePreviewAccountDeletionQuery } from '../../api/generated';
import { Button, ErrorState, Screen, ScreenHeader, Sheet, SkeletonRows } from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import { DeletionPasswordForm } from './DeletionPasswordForm';
import { DeletionSummary } from './DeletionSummary';
import { useMemberOrLeave } from './useMemberOrLeave';

export function DeleteAccountScreen({ navigation }: RootScreenProps<'DeleteAccount'>) {
  const user = useMemberOrLeave();
  const [isConfirming, setIsConfirming] = useState(false);
  const { data, error, isFetching, refetch } = usePreviewAccountDeletionQuery(undefined, {
    refetchOnMountOrArgChange: true,
    skip: !user,
  });
  // A cached preview can omit a booking or voucher, so only a current one is shown.
  const preview = isFetching || error ? undefined : data;

  return (
    <Screen
      header={<ScreenHeader title="Delete account" onBack={() => navigation.goBack()} />}
      footer={
        preview && (
          <Button
            variant="destructive"
            label="Delete my account"
            onPress={() => setIsConfirming(true)}
          />
        )
      }>
      {isFetching && <SkeletonRows label="Checking your bookings and rewards" rowCount={4} />}
      {error && !isFetching && (
        <ErrorState
          title="We couldn’t check your account"
          message={getErrorMessage(error)}
          onRetry={() => void refetch()}
        />
      )}
      {preview && user && <DeletionSummary preview={preview} user={user} />}
      <Sheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Delete for good?"
        message="Enter your password to delete your account. This can’t be undone.">
        <DeletionPasswordForm onCancel={() => setIsConfirming(false)} />
      </Sheet>
    </Screen>
  );
}
