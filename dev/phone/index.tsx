import 'react-native-get-random-values';

import { App } from '../../src/App';
import { startRuntime } from '../../src/runtime';
import { createNativeServices } from '../../src/services/native/createNativeServices';
import { registerRootComponent } from '../../src/services/native/registerRootComponent';
import { createDevTools } from '../devContext';
import { getDevApiUrl } from './devApiUrl';
import { DevPanelModal } from './DevPanelModal';

const apiUrl = getDevApiUrl();
const devTools = createDevTools(apiUrl);
const runtime = startRuntime({
  ...createNativeServices(apiUrl),
  createPaymentService: devTools.payments.createPaymentService,
  push: devTools.push,
});

registerRootComponent(
  <>
    <App runtime={runtime} />
    <DevPanelModal devContext={{ ...devTools, runtime, device: null }} />
  </>,
);
