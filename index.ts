import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { createAppContainer } from './src/createAppContainer';
import { createDeviceServices } from './src/services/createDeviceServices';

preventAutoHideAsync();

// Creating the container defines the location task, so it must happen at module scope:
// a headless start evaluates this file but mounts no view.
const container = createAppContainer(createDeviceServices());

registerRootComponent(() => createElement(App, { container }));
