import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createDeviceServices } from '@/services/deviceServices';
import { createProductionConfig } from '@/services/productionConfig';
import { unavailableBilling } from '@/services/unavailableBilling';

const config = createProductionConfig(process.env.EXPO_PUBLIC_API_URL);
const services = createDeviceServices(unavailableBilling);

registerRootComponent(() => createElement(App, { services, config }));
