import { ListRow, SegmentedControl } from '../../../components';

const ANSWERS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

interface BagQuestionRowProps {
  subtitle: string;
  value: boolean | null;
  onChange: (hasCheckedBag: boolean) => void;
}

export function BagQuestionRow({ subtitle, value, onChange }: BagQuestionRowProps) {
  return (
    <ListRow
      icon="bag-suitcase-outline"
      title="Checking a bag?"
      subtitle={subtitle}
      trailing={
        <SegmentedControl
          label="Checking a bag?"
          options={ANSWERS}
          value={value}
          onChange={onChange}
        />
      }
    />
  );
}
