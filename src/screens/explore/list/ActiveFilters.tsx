import { Chip, ChipRow } from '../../../components';
import { CATEGORY_LABELS, NO_FILTERS, type OutletFilters } from '../../../domain/outlets';
import { describeArea, TERMINAL_NAMES } from '../outletText';

interface ActiveFiltersProps {
  filters: OutletFilters;
  onChange: (changes: Partial<OutletFilters>) => void;
}

/** The filters in force as one line of removable chips, which leaves the map most of the screen. */
export function ActiveFilters({ filters, onChange }: ActiveFiltersProps) {
  const { query, category, terminal, airside, isOpenOnly } = filters;
  const labels: [keyof OutletFilters, string | false][] = [
    ['query', query.trim() !== '' && `“${query.trim()}”`],
    ['category', category !== null && CATEGORY_LABELS[category]],
    ['terminal', terminal !== null && TERMINAL_NAMES[terminal]],
    ['airside', airside !== null && describeArea(airside)],
    ['isOpenOnly', isOpenOnly && 'Open now'],
  ];
  const chips = labels.flatMap(([field, label]) => (label ? { field, label } : []));
  if (chips.length === 0) return null;

  return (
    <ChipRow isScrollable>
      {chips.map(({ field, label }) => (
        <Chip
          key={field}
          isSelected
          label={label}
          aria-label={`Remove filter ${label}`}
          trailingIcon="close"
          onPress={() => onChange({ [field]: NO_FILTERS[field] })}
        />
      ))}
    </ChipRow>
  );
}
