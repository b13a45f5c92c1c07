import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';
import { App } from './src/app/App';
import { createDeviceServices } from './src/platform/createDeviceServices';

function Root(): ReactElement {
  return createElement(App, { services });
}

// Requires are inlined, so this call comes first to run Expo's setup before the adapters load.
registerRootComponent(Root);

// `Root` mounts again when iOS reconnects the app's scene, so the services live outside it.
const services = createDeviceServices();
