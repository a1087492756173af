import { useState } from 'react';

import type { OutletCategory, TerminalCode } from '../../../api/generated';
import { Chip, ChipRow, OptionSheet, SearchField, type SheetOption } from '../../../components';
import { CATEGORY_LABELS, type OutletFilters } from '../../../domain/outlets';
import { describeArea, TERMINAL_NAMES } from '../outletText';

const CATEGORIES: (OutletCategory | null)[] = [null, 'food', 'duty_free', 'tax_free', 'retail'];

const TERMINAL_OPTIONS: SheetOption<TerminalCode | null>[] = [
  { value: null, label: 'Both terminals', icon: 'map-outline' },
  { value: 'I', label: TERMINAL_NAMES.I, icon: 'earth' },
  { value: 'D', label: TERMINAL_NAMES.D, icon: 'home-variant-outline' },
];

const AREA_OPTIONS: SheetOption<boolean | null>[] = [
  { value: null, label: 'Anywhere', icon: 'map-marker-outline' },
  {
    value: false,
    label: describeArea(false),
    description: 'Landside, open to everyone',
    icon: 'account-group-outline',
  },
  {
    value: true,
    label: describeArea(true),
    description: 'Airside, with a boarding pass',
    icon: 'shield-check-outline',
  },
];

interface FilterBarProps {
  filters: OutletFilters;
  onChange: (changes: Partial<OutletFilters>) => void;
}

export function FilterBar({ filters, onChange }: FilterBarProps) {
  const [openSheet, setOpenSheet] = useState<'terminal' | 'area' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const { query, category, terminal, airside, isOpenOnly } = filters;
  const terminalLabel = terminal === null ? 'Terminal' : TERMINAL_NAMES[terminal];
  const areaLabel = airside === null ? 'Area' : describeArea(airside);

  return (
    <>
      <SearchField
        label="Search outlets"
        placeholder="Coffee, gifts, pharmacy…"
        value={query}
        onChangeText={text => onChange({ query: text })}
      />
      <ChipRow isScrollable>
        {CATEGORIES.map(value => (
          <Chip
            key={value ?? 'all'}
            role="radio"
            label={value === null ? 'All' : CATEGORY_LABELS[value]}
            isSelected={value === category}
            onPress={() => onChange({ category: value })}
          />
        ))}
      </ChipRow>
      <ChipRow isScrollable>
        <Chip
          label={terminalLabel}
          trailingIcon="chevron-down"
          isSelected={terminal !== null}
          onPress={() => setOpenSheet('terminal')}
        />
        <Chip
          label={areaLabel}
          trailingIcon="chevron-down"
          isSelected={airside !== null}
          onPress={() => setOpenSheet('area')}
        />
        <Chip
          role="checkbox"
          label="Open now"
          icon={isOpenOnly ? 'check' : undefined}
          isSelected={isOpenOnly}
          onPress={() => onChange({ isOpenOnly: !isOpenOnly })}
        />
      </ChipRow>
      <OptionSheet
        title="Which terminal?"
        isOpen={openSheet === 'terminal'}
        onClose={closeSheet}
        options={TERMINAL_OPTIONS}
        value={terminal}
        onSelect={value => onChange({ terminal: value })}
      />
      <OptionSheet
        title="Which side of security?"
        isOpen={openSheet === 'area'}
        onClose={closeSheet}
        options={AREA_OPTIONS}
        value={airside}
        onSelect={value => onChange({ airside: value })}
      />
    </>
  );
}
