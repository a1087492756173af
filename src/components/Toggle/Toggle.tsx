import { spacing } from '../../theme';
import { ListRow, type ListRowProps } from '../ListRow';
import { Touchable } from '../Touchable';
import { ToggleMark } from './ToggleMark';

interface ToggleState {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** A switch on its own. `label` is its accessible name. */
export function Toggle({
  label,
  value,
  onChange,
  isDisabled = false,
}: ToggleState & { label: string }) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      hitSlop={spacing.sm}
      onPress={() => onChange(!value)}>
      <ToggleMark isOn={value} isDisabled={isDisabled} />
    </Touchable>
  );
}

/** A list row that is a switch across its whole width. */
export function ToggleRow({
  value,
  onChange,
  isDisabled = false,
  ...props
}: ToggleState & Pick<ListRowProps, 'icon' | 'iconTone' | 'title' | 'subtitle' | 'aria-label'>) {
  return (
    <ListRow
      role="switch"
      isChecked={value}
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
      trailing={<ToggleMark isOn={value} isDisabled={isDisabled} />}
      {...props}
    />
  );
}
