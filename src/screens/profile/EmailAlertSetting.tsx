import { getErrorMessage } from '../../api/apiError';
import { useUpdateProfileMutation } from '../../api/generated';
import { ListCard, ListRow, showToast, ToggleRow } from '../../components';
import { useRequireMember } from '../../hooks/useRequireMember';
import { useAppSelector } from '../../store/hooks';
import { selectCurrentUser } from '../../store/session/sessionSelectors';

export function EmailAlertSetting() {
  const user = useAppSelector(selectCurrentUser);
  const requireMember = useRequireMember();
  const [updateProfile, { isLoading, originalArgs }] = useUpdateProfileMutation();
  const pendingValue = isLoading ? originalArgs?.profileUpdate.emailAlertsOn : undefined;

  async function saveSetting(emailAlertsOn: boolean) {
    const { error } = await updateProfile({ profileUpdate: { emailAlertsOn } });
    if (!error) return;
    showToast({
      tone: 'error',
      message: 'Email alerts weren’t changed',
      description: getErrorMessage(error),
    });
  }

  return (
    <ListCard>
      {user ? (
        <ToggleRow
          icon="email-outline"
          title="Email alerts"
          subtitle="Cancellations, diversions, and time or gate changes on the day"
          value={pendingValue ?? user.emailAlertsOn}
          onChange={value => !isLoading && void saveSetting(value)}
        />
      ) : (
        <ListRow
          icon="email-outline"
          title="Email alerts"
          subtitle="Sign in to hear about changes even when the app is closed"
          onPress={() => requireMember('alerts')}
        />
      )}
    </ListCard>
  );
}
