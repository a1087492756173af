import type { Flight } from '../../../api/generated';
import {
  Banner,
  Button,
  IconButton,
  Screen,
  ScreenHeader,
  SectionHeader,
  showToast,
  Text,
} from '../../../components';
import { createShareMessage, describeRoute, getDisruptionAdvice } from '../../../domain/flights';
import { hasFlightExpired } from '../../../domain/journey';
import { useNow } from '../../../hooks/useNow';
import { useServices } from '../../../hooks/useServices';
import {
  formatDate,
  formatList,
  formatTimeWithDay,
  joinDetails,
  MILLISECONDS_PER_MINUTE,
} from '../../../lib';
import { selectFeedUpdatedAt } from '../../../store/flights/flightsSelectors';
import { useAppSelector } from '../../../store/hooks';
import { LastUpdatedTag } from '../LastUpdatedTag';
import { StaleFlightsBanner } from '../StaleFlightsBanner';
import { FlightHero } from './FlightHero';
import { FollowCard } from './FollowCard';
import { StatusHistory } from './StatusHistory';
import { useMainAction } from './useMainAction';

interface FlightDetailProps {
  flight: Flight;
  /** Whether the device is offline or the latest request for the flight failed. */
  hasFailed: boolean;
  /** Whether the screen's first request is pending. */
  isUpdating: boolean;
  onBack: () => void;
  onRefresh: () => Promise<void>;
}

export function FlightDetail({
  flight,
  hasFailed,
  isUpdating,
  onBack,
  onRefresh,
}: FlightDetailProps) {
  const { share } = useServices();
  const now = useNow(MILLISECONDS_PER_MINUTE);
  const feedUpdatedAt = useAppSelector(state => selectFeedUpdatedAt(state, flight.id));
  const mainAction = useMainAction(flight);
  const nonBreakingDate = formatDate(flight.scheduled).replace(/ /g, '\u00a0');
  const advice = getDisruptionAdvice(flight);

  function shareFlight() {
    share
      .share({ title: describeRoute(flight), message: createShareMessage(flight, now) })
      .catch(() => showToast({ tone: 'error', message: 'We couldn’t share this flight.' }));
  }

  return (
    <Screen
      header={
        <>
          <ScreenHeader
            title={flight.flightIata}
            subtitle={joinDetails(flight.airlineName, nonBreakingDate)}
            onBack={onBack}
            trailing={
              <IconButton icon="share-variant-outline" label="Share flight" onPress={shareFlight} />
            }
          />
          {isUpdating && <LastUpdatedTag feedUpdatedAt={feedUpdatedAt} />}
        </>
      }
      footer={mainAction && <Button {...mainAction} />}
      onRefresh={onRefresh}>
      {!isUpdating && <StaleFlightsBanner feedUpdatedAt={feedUpdatedAt} onRetry={onRefresh} />}
      <FlightHero flight={flight} />
      {advice !== null && (
        <Banner tone={flight.status === 'incident' ? 'warning' : 'error'} message={advice} />
      )}
      {!hasFlightExpired(flight, now) && <FollowCard flight={flight} />}
      <SectionHeader title="Status history" />
      <StatusHistory flight={flight} hasFailed={hasFailed} />
      <Text variant="metadata" align="center">
        {[
          flight.codeshareIatas.length > 0 && `Also sold as ${formatList(flight.codeshareIatas)}`,
          feedUpdatedAt && `Last updated ${formatTimeWithDay(feedUpdatedAt, now)}`,
        ]
          .filter(Boolean)
          .join('\n')}
      </Text>
    </Screen>
  );
}
