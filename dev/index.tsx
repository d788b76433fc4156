import './browser/preview.css';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '@/App';
import { createDeviceServices } from '@/services/deviceServices';

import { createFakeBilling } from './billing/fakeBilling';
import { createBrowserServices } from './browser/browserServices';
import { createDevConfig } from './devConfig';
import { createSystemUi } from './overlay/systemUi';
import { SystemUiOverlay } from './overlay/SystemUiOverlay';

const config = createDevConfig();
const { systemUi, store } = createSystemUi();
const billing = createFakeBilling(systemUi);
const services =
  Platform.OS === 'web' ? createBrowserServices(billing, systemUi) : createDeviceServices(billing);

function DevApp() {
  return (
    <App services={services} config={config}>
      <SystemUiOverlay store={store} />
    </App>
  );
}

registerRootComponent(DevApp);
