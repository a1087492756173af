import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderWithProviders } from '../../../test/renderApp';

it('recovers from a screen that throws', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function UnstableScreen() {
    if (shouldThrow) throw new Error('Render failed');
    return <Text>Recovered</Text>;
  }
  const { user } = await renderWithProviders(<UnstableScreen />);

  shouldThrow = false;
  await user.press(screen.getByRole('button', { name: 'Back to Home' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
