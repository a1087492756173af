import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../test/renderApp';
import { ResendCodeRow } from './ResendCodeRow';

describe('ResendCodeRow', () => {
  it('is disabled just after a code was sent', async () => {
    await renderWithProviders(<ResendCodeRow onResend={jest.fn()} />);

    expect(screen.getByRole('button', { name: 'Resend code' })).toBeDisabled();
  });

  it('requests a new code after 30 seconds', async () => {
    const onResend = jest.fn().mockResolvedValue(undefined);
    const { services, user } = await renderWithProviders(<ResendCodeRow onResend={onResend} />);
    services.clock.set('2027-01-12T09:41:30+13:00');

    await user.press(await screen.findByRole('button', { name: 'Resend code', disabled: false }));

    expect(onResend).toHaveBeenCalledTimes(1);
  });
});
