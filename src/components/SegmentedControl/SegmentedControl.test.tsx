import { render, screen, userEvent } from '@testing-library/react-native';

import { SegmentedControl } from './SegmentedControl';

const OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

it('checks nothing for a null value', () => {
  render(<SegmentedControl label="Bag" options={OPTIONS} value={null} onChange={jest.fn()} />);

  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});

it('reports the value of the pressed segment', async () => {
  const onChange = jest.fn();
  render(<SegmentedControl label="Bag" options={OPTIONS} value onChange={onChange} />);

  await userEvent.press(screen.getByRole('radio', { name: 'No' }));

  expect(onChange).toHaveBeenCalledWith(false);
});
