import { render, screen, userEvent } from '@testing-library/react-native';

import { Toggle, ToggleRow } from './Toggle';

it('turns a row on from a press on its title', async () => {
  const onChange = jest.fn();
  render(<ToggleRow title="Reminders" value={false} onChange={onChange} />);

  await userEvent.press(screen.getByText('Reminders'));

  expect(onChange).toHaveBeenCalledWith(true);
});

it('ignores presses while disabled', async () => {
  const onChange = jest.fn();
  render(<Toggle label="Reminders" value isDisabled onChange={onChange} />);

  await userEvent.press(screen.getByRole('switch', { name: 'Reminders', checked: true }));

  expect(onChange).not.toHaveBeenCalled();
});
