import { useState } from 'react';

import { ListRow, OptionSheet, type IconName } from '../../components';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectAppearance } from '../../store/settings/settingsSelectors';
import { appearanceChanged } from '../../store/settings/settingsSlice';
import type { AppearancePreference } from '../../theme';

const OPTIONS: { value: AppearancePreference; label: string; icon: IconName }[] = [
  { value: 'system', label: 'Match this phone', icon: 'cellphone' },
  { value: 'light', label: 'Light', icon: 'white-balance-sunny' },
  { value: 'dark', label: 'Dark', icon: 'weather-night' },
];

export function AppearanceSetting() {
  const dispatch = useAppDispatch();
  const appearance = useAppSelector(selectAppearance);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        icon="theme-light-dark"
        title="Appearance"
        subtitle={OPTIONS.find(option => option.value === appearance)?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Appearance"
        options={OPTIONS}
        value={appearance}
        onSelect={value => dispatch(appearanceChanged(value))}
      />
    </>
  );
}
