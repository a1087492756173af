import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';

import { Icon, showToast, Text, Touchable, type IconName } from '../../components';
import type { Trip } from '../../domain/journey';
import type { TabParamList } from '../../navigation/types';
import { createThemedStyles, radii, spacing, useIsCompactLayout } from '../../theme';
import { useOpenTrip } from './useOpenTrip';

const TILE_SIZE = 54;
const COMPACT_TILE_SIZE = 48;

interface ShortcutProps {
  label: string;
  icon: IconName;
  onPress: () => void;
}

function Shortcut({ label, icon, onPress }: ShortcutProps) {
  const styles = useStyles();
  const tileSize = useIsCompactLayout() ? COMPACT_TILE_SIZE : TILE_SIZE;
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.shortcut, { minWidth: tileSize * fontScale }]}>
      <View style={[styles.tile, { width: tileSize, height: tileSize }]}>
        <Icon name={icon} size={24} color="primary" />
      </View>
      <Text variant="captionStrong">{label}</Text>
    </Touchable>
  );
}

export function Shortcuts({ nextTrip }: { nextTrip: Trip | undefined }) {
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const navigation = useNavigation();
  const openTrip = useOpenTrip();
  const openTab = (screen: keyof TabParamList) => navigation.navigate('Tabs', { screen });

  function openPlan() {
    if (nextTrip) {
      openTrip(nextTrip);
      return;
    }
    openTab('Flights');
    showToast({ tone: 'info', message: 'Choose your flight to plan your journey' });
  }

  return (
    <View role="group" aria-label="Shortcuts" style={[styles.row, isCompact && styles.compactRow]}>
      <Shortcut label="Flights" icon="airplane" onPress={() => openTab('Flights')} />
      <Shortcut label="Plan" icon="map-marker-path" onPress={openPlan} />
      <Shortcut label="Parking" icon="car-outline" onPress={() => openTab('Parking')} />
      <Shortcut label="Explore" icon="compass-outline" onPress={() => openTab('Explore')} />
      <Shortcut
        label="Rewards"
        icon="star-four-points-outline"
        onPress={() => openTab('Rewards')}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.md,
    marginVertical: spacing.xxs,
  },
  compactRow: { justifyContent: 'space-around' },
  shortcut: { alignItems: 'center', gap: spacing.xs + spacing.xxs },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.banner + spacing.xxs,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
