import type { IconName } from '../Icon';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { Sheet, type SheetProps } from '../Sheet';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
}

interface OptionSheetProps<Value> extends Omit<SheetProps, 'children'> {
  options: readonly SheetOption<Value>[];
  /** The current choice. Omit it for a menu of actions. */
  value?: Value;
  /** Called after `onClose`, so it may open another sheet. */
  onSelect: (value: Value) => void;
}

export function OptionSheet<Value>({
  options,
  value,
  onSelect,
  ...props
}: OptionSheetProps<Value>) {
  const isMenu = value === undefined;
  return (
    <Sheet {...props}>
      <ListCard role={isMenu ? 'group' : 'radiogroup'} aria-label={props.title}>
        {options.map(option => (
          <ListRow
            key={option.label}
            role={isMenu ? 'button' : 'radio'}
            isChecked={isMenu ? undefined : option.value === value}
            icon={option.icon}
            iconTone={option.isDestructive ? 'error' : undefined}
            title={option.label}
            titleColor={option.isDestructive ? 'error' : undefined}
            subtitle={option.description}
            onPress={() => {
              props.onClose();
              onSelect(option.value);
            }}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
