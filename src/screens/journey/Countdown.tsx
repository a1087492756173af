import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { Text } from '../../components';
import { useNow } from '../../hooks/useNow';
import { formatCountdown, MILLISECONDS_PER_MINUTE } from '../../lib';

/** Later than this, the user has probably left without saying so. */
const LEAVE_NOW_MINUTES = 15;

interface CountdownProps {
  target: Date;
  /** Reads "Leave now" once `target` is reached. */
  isLeaveBy?: boolean;
}

/** Subscribes to the clock itself, so that a tick re-renders nothing else. */
export function Countdown({ target, isLeaveBy = false }: CountdownProps) {
  const now = useNow(MILLISECONDS_PER_MINUTE);
  const isOverdue = isLeaveBy && now >= target;
  const isLeaveNow = isOverdue && differenceInMinutes(now, target) <= LEAVE_NOW_MINUTES;

  return (
    <Text role="timer" variant="label" color={isOverdue ? 'warning' : 'primary'}>
      {isLeaveNow ? 'Leave now' : formatCountdown(target, now)}
    </Text>
  );
}
