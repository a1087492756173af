import 'react-native-get-random-values';
import { createElement } from 'react';

import { App } from './src/App';
import { startRuntime } from './src/runtime';
import { readApiUrl } from './src/services/native/buildConfig';
import { createNativeServices } from './src/services/native/createNativeServices';
import { registerRootComponent } from './src/services/native/registerRootComponent';

const runtime = startRuntime(createNativeServices(readApiUrl()));

registerRootComponent(createElement(App, { runtime }));
