import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './src/App';
import { deviceComponents } from './src/components/device/deviceComponents';
import { createDeviceServices } from './src/services/device/createDeviceServices';

const services = createDeviceServices();

void SplashScreen.preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services, components: deviceComponents }));
