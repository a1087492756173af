import { act, render, screen } from '@testing-library/react-native';

import { showToast, ToastHost } from './Toast';

function advanceTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

let hideFirstToast;

beforeEach(() => {
  jest.useFakeTimers();
  render(<ToastHost />);
  act(() => {
    hideFirstToast = showToast({ message: 'Saved' });
  });
});

it('hides a toast after its duration', () => {
  advanceTime(5_000);

  expect(screen.queryByText('Saved')).toBeNull();
});

it('gives a second toast its whole duration', () => {
  advanceTime(3_000);
  act(() => void showToast({ message: 'Deleted' }));

  advanceTime(3_000);

  expect(screen.getByText('Deleted')).toBeOnTheScreen();
});

it('shows a toast that arrives just after the previous one ends', () => {
  advanceTime(4_001);

  act(() => void showToast({ message: 'Payment declined' }));

  expect(screen.getByText('Payment declined')).toBeOnTheScreen();
});

it('hides a toast through the function that showToast returned', () => {
  act(hideFirstToast);

  expect(screen.queryByText('Saved')).toBeNull();
});

it('keeps a later toast when an earlier one is hidden', () => {
  act(() => void showToast({ message: 'Payment declined' }));

  act(hideFirstToast);

  expect(screen.getByText('Payment declined')).toBeOnTheScreen();
});

it('leaves no timer running after the host unmounts', () => {
  advanceTime(1_000);

  screen.unmount();
  advanceTime(1_000);

  expect(jest.getTimerCount()).toBe(0);
});
