import { Icon } from '../Icon';

/** The drawing of a checkbox or radio button. The enclosing control has the role and state. */
export function SelectionMark({ isSelected, size = 26 }: { isSelected: boolean; size?: number }) {
  return (
    <Icon
      name={isSelected ? 'check-circle' : 'circle-outline'}
      size={size}
      color={isSelected ? 'primary' : 'outline'}
    />
  );
}
