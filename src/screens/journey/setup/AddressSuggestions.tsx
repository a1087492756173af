import {
  Banner,
  Button,
  ListCard,
  ListRow,
  SkeletonRows,
  Text,
  type IconName,
} from '../../../components';
import type { StartPoint } from '../../../domain/journey';
import { joinDetails } from '../../../lib';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectRecentStartPoints } from '../../../store/trips/tripsSelectors';
import { recentStartPointsCleared } from '../../../store/trips/tripsSlice';
import { isApproximateStart, splitAddressLabel } from '../journeyText';
import {
  convertMatchToStartPoint,
  createUnlocatedStartPoint,
  useAddressSearch,
} from './addressSearch';

interface StartPointListProps {
  label: string;
  icon: IconName;
  startPoints: StartPoint[];
  onSelect: (startPoint: StartPoint) => void;
}

function StartPointList({ label, icon, startPoints, onSelect }: StartPointListProps) {
  if (startPoints.length === 0) return null;
  return (
    <ListCard role="group" aria-label={label}>
      {startPoints.map((startPoint, index) => {
        const { title, locality } = splitAddressLabel(startPoint.startLabel);
        return (
          <ListRow
            key={`${index}-${startPoint.startLabel}`}
            icon={icon}
            iconTone="neutral"
            title={title}
            subtitle={joinDetails(locality, isApproximateStart(startPoint) && 'approximate')}
            hasChevron={false}
            onPress={() => onSelect(startPoint)}
          />
        );
      })}
    </ListCard>
  );
}

interface AddressSuggestionsProps {
  query: string;
  /** The start point being replaced. Listing it lets the user keep it. */
  previousStartPoint: StartPoint;
  onSelect: (startPoint: StartPoint) => void;
}

/** Lists matches for `query`, or recent start points while there is no query or no server. */
export function AddressSuggestions({
  query,
  previousStartPoint,
  onSelect,
}: AddressSuggestionsProps) {
  const dispatch = useAppDispatch();
  const recentStartPoints = useAppSelector(selectRecentStartPoints);
  const otherStartPoints = recentStartPoints.filter(
    recent => recent.startLabel !== previousStartPoint.startLabel,
  );
  const { status, matches } = useAddressSearch(query);

  if (matches.length > 0) {
    return (
      <>
        <StartPointList
          label="Matching addresses"
          icon="map-marker-outline"
          startPoints={matches.map(convertMatchToStartPoint)}
          onSelect={onSelect}
        />
        <Text variant="metadata" align="center">
          Addresses: LINZ, CC BY 4.0
        </Text>
      </>
    );
  }
  if (status === 'loading') return <SkeletonRows label="Searching addresses" rowCount={2} />;

  return (
    <>
      {status !== 'idle' && (
        <Banner
          tone={status === 'failed' ? 'warning' : 'neutral'}
          icon={status === 'failed' ? 'cloud-off-outline' : 'map-search-outline'}
          message={
            status === 'failed'
              ? 'We can’t search addresses right now. You can keep this one and enter the travel time.'
              : 'No address matches. Check the spelling, or try your suburb.'
          }
          action={{
            label: 'Use as typed',
            onPress: () => onSelect(createUnlocatedStartPoint(query)),
          }}
        />
      )}
      <StartPointList
        label="Recent start points"
        icon="history"
        startPoints={[previousStartPoint, ...otherStartPoints].filter(
          ({ startLabel }) => startLabel,
        )}
        onSelect={onSelect}
      />
      {status === 'idle' && recentStartPoints.length > 0 && (
        <Button
          variant="text"
          size="small"
          label="Clear recent addresses"
          onPress={() => dispatch(recentStartPointsCleared())}
        />
      )}
    </>
  );
}
