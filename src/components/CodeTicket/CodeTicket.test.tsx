import { render, screen } from '@testing-library/react-native';

import { CodeTicket } from './CodeTicket';

it('shows a QR code for a valid code', () => {
  render(<CodeTicket code="K7M2-9QXD" />);

  expect(screen.getByRole('img', { name: 'QR code for K7M2-9QXD' })).toBeVisible();
});

it('shows nothing scannable for a void code', () => {
  render(<CodeTicket code="K7M2-9QXD" voidLabel="Expired" />);

  expect(screen.queryByRole('img')).toBeNull();
});
