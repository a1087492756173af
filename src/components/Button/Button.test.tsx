import { render, screen, userEvent } from '@testing-library/react-native';

import { Button } from './Button';

it('calls onPress without the press event', async () => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress.mock.calls).toEqual([[]]);
});

it('ignores presses while loading', async () => {
  const onPress = jest.fn();
  render(<Button label="Save" isLoading onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});

it('is disabled by a reason, which it shows', () => {
  render(<Button label="Cancel" disabledReason="Too close to entry." onPress={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
  expect(screen.getByText('Too close to entry.')).toBeVisible();
});
