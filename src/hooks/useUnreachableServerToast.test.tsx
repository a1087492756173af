import { act } from '@testing-library/react-native';
import { hideMessage, showMessage } from 'react-native-flash-message';

import { createTestServices } from '../../test/createTestServices';
import { buildProblem, NETWORK_ERROR } from '../../test/FakeHttpServer';
import { renderWithProviders } from '../../test/renderApp';
import { api } from '../api/generated';

jest.mock('react-native-flash-message', () => ({
  ...jest.requireActual('react-native-flash-message'),
  __esModule: true,
  hideMessage: jest.fn(),
  showMessage: jest.fn(),
}));

async function renderWithHealthCheck() {
  const services = createTestServices();
  const { store } = await renderWithProviders(<></>, { services });
  async function requestHealth(response) {
    services.http.on('GET /health', response);
    await act(() =>
      store.dispatch(api.endpoints.getHealth.initiate(undefined, { forceRefetch: true })),
    );
  }
  return { clock: services.clock, requestHealth };
}

beforeEach(() => showMessage.mockClear());

it('shows one toast for a long outage', async () => {
  const { clock, requestHealth } = await renderWithHealthCheck();

  await requestHealth(NETWORK_ERROR);
  clock.set('2027-01-12T10:41:00+13:00');
  await requestHealth(NETWORK_ERROR);

  expect(showMessage.mock.calls).toMatchObject([[{ message: 'Can’t reach Godwit' }]]);
});

it.each([
  ['2027-01-12T09:45:00+13:00', 1],
  ['2027-01-12T09:46:00+13:00', 2],
])('after outages at 09:41 and %s, has shown %i toasts', async (secondOutageAt, toastCount) => {
  const { clock, requestHealth } = await renderWithHealthCheck();
  await requestHealth(NETWORK_ERROR);
  await requestHealth({ status: 'ok' });

  clock.set(secondOutageAt);
  await requestHealth(NETWORK_ERROR);

  expect(showMessage).toHaveBeenCalledTimes(toastCount);
});

it('hides the toast when the server answers again', async () => {
  const { requestHealth } = await renderWithHealthCheck();
  await requestHealth(NETWORK_ERROR);
  hideMessage.mockClear();

  await requestHealth({ status: 'ok' });

  expect(hideMessage).toHaveBeenCalledTimes(1);
});

it('shows no toast when the server answers with an error', async () => {
  const { requestHealth } = await renderWithHealthCheck();

  await requestHealth(buildProblem(500, 'internal_error'));

  expect(showMessage).not.toHaveBeenCalled();
});
