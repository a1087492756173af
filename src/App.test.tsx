import { screen } from '@testing-library/react-native';

import { renderApp } from '../test/renderApp';

it('opens on the Home tab', async () => {
  await renderApp();

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});
