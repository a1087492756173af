import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../test/renderApp';
import { ResendCodeRow } from './ResendCodeRow';

async function renderAndAdvance(elapsedSeconds) {
  const onResend = jest.fn().mockResolvedValue(undefined);
  await renderWithProviders(<ResendCodeRow onResend={onResend} />);
  for (let second = 0; second < elapsedSeconds; second += 1) {
    await act(async () => jest.advanceTimersByTime(1000));
  }
  return { onResend, button: screen.getByRole('button', { name: 'Resend code' }) };
}

describe('ResendCodeRow', () => {
  beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
  afterEach(() => jest.useRealTimers());

  it('is disabled just after a code was sent', async () => {
    const { button } = await renderAndAdvance(0);

    expect(button).toBeDisabled();
  });

  it('requests a new code after 30 seconds', async () => {
    const { button, onResend } = await renderAndAdvance(30);

    await act(async () => fireEvent.press(button));

    expect(onResend).toHaveBeenCalledTimes(1);
  });
});
