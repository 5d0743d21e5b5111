import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './src/App';
import { deviceComponents } from './src/components/device/deviceComponents';
import { createDeviceServices } from './src/services/device/createDeviceServices';
import { defineAlertTask } from './src/services/device/defineAlertTask';

const services = createDeviceServices();

defineAlertTask(services);
void SplashScreen.preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services, components: deviceComponents }));
