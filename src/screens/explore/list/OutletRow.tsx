import { memo } from 'react';

import { ListRow, Tag } from '../../../components';
import type { OutletListing } from '../../../domain/outlets';
import { joinDetails } from '../../../lib';
import { useIsCompactLayout } from '../../../theme';
import { OutletTile } from '../artwork/OutletTile';
import { describePosition, describeStatus, TERMINAL_NAMES } from '../outletText';

const TERMINAL_ABBREVIATIONS = { I: 'Intl', D: 'Dom' };

interface OutletRowProps {
  listing: OutletListing;
  /** The instant of `listing.status`. */
  now: Date;
  /** Names the terminal, for a list that covers both. */
  hasTerminal?: boolean;
  onPress: (outletId: string) => void;
}

export const OutletRow = memo(function OutletRow({
  listing: { outlet, status },
  now,
  hasTerminal = false,
  onPress,
}: OutletRowProps) {
  const { label, tone } = describeStatus(status, now);
  const isCompact = useIsCompactLayout();
  const position = describePosition(outlet).toLowerCase();
  const terminalName = TERMINAL_NAMES[outlet.terminal];
  const terminalLabel = isCompact ? TERMINAL_ABBREVIATIONS[outlet.terminal] : terminalName;
  return (
    <ListRow
      leading={<OutletTile outlet={outlet} />}
      title={outlet.name}
      subtitle={joinDetails(outlet.specialty, hasTerminal ? terminalLabel : !isCompact && position)}
      trailing={<Tag label={label} tone={tone} />}
      aria-label={`${outlet.name}, ${outlet.specialty}, ${terminalName}, ${position}, ${label}`}
      onPress={() => onPress(outlet.id)}
    />
  );
});
