import type { GroomingPackage } from '../../../api/generated';
import { FieldError, ListCard, ListRow, Overline } from '../../../components';
import { formatMoney, joinDetails } from '../../../lib';
import { getGroomingIcon } from '../bookingDisplay';

interface GroomingPickerProps {
  packages: GroomingPackage[];
  selectedIds: string[];
  error?: string;
  onChange: (selectedIds: string[]) => void;
}

export function GroomingPicker({ packages, selectedIds, error, onChange }: GroomingPickerProps) {
  if (packages.length === 0) return null;
  return (
    <>
      <Overline>grooming</Overline>
      <ListCard>
        {packages.map(groomingPackage => {
          const { id, name, description, priceCents } = groomingPackage;
          const isChecked = selectedIds.includes(id);
          const otherIds = selectedIds.filter(selectedId => selectedId !== id);
          return (
            <ListRow
              key={id}
              role="checkbox"
              icon={getGroomingIcon(groomingPackage)}
              title={name}
              subtitle={joinDetails(formatMoney(priceCents), description)}
              isChecked={isChecked}
              onPress={() => onChange(isChecked ? otherIds : [...otherIds, id])}
            />
          );
        })}
      </ListCard>
      {error ? <FieldError message={error} /> : null}
    </>
  );
}
