import { registerRootComponent } from 'expo';
import { createElement, type ReactElement, useState } from 'react';
import { App } from './src/app/App';
import { createDeviceServices } from './src/platform/createDeviceServices';

function Root(): ReactElement {
  // At module scope, inline requires would load the adapters before Expo's own setup.
  const [services] = useState(createDeviceServices);
  return createElement(App, { services });
}

registerRootComponent(Root);
