import { StyleSheet } from 'react-native';

import { ToggleRow } from '../../components';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectFollow } from '../../store/trips/tripsSelectors';
import { followNotifyChanged } from '../../store/trips/tripsSlice';
import { spacing } from '../../theme';
import { DeliveryWarning } from './DeliveryWarning';
import { PermissionSheet } from './PermissionSheet';

/** A row of a `ListCard`. Renders nothing unless the flight is followed. */
export function FlightAlertSwitch({ flightId }: { flightId: string }) {
  const dispatch = useAppDispatch();
  const isOn = useAppSelector(state => selectFollow(state, flightId)?.notify);
  if (isOn === undefined) return null;

  return (
    <>
      <ToggleRow
        icon={isOn ? 'bell-ring-outline' : 'bell-off-outline'}
        title="Alerts"
        subtitle={isOn ? 'Time, gate and status changes' : 'Off for this flight'}
        aria-label="Alerts for this flight"
        value={isOn}
        onChange={notify => dispatch(followNotifyChanged({ flightId, notify }))}
      />
      {isOn && <DeliveryWarning purpose="alerts" style={styles.warning} />}
      <PermissionSheet purpose="alerts" isNeeded={isOn} />
    </>
  );
}

const styles = StyleSheet.create({
  warning: { marginHorizontal: spacing.lg, marginBottom: spacing.lg },
});
