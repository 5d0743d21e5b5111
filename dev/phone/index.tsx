import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { version as appVersion } from '../../package.json';
import { App } from '../../src/App';
import { deviceComponents } from '../../src/components/device/deviceComponents';
import { createDeviceServices } from '../../src/services/device/createDeviceServices';
import { defineAlertTask } from '../../src/services/device/defineAlertTask';
import { getDevUrls } from '../devUrls';
import { FakeBilling } from '../FakeBilling';
import { FakePushGateway } from '../FakePushGateway';
import { NotificationBanners } from '../NotificationBanners';
import { pollMockPushes } from '../pollMockPushes';
import { SimulatedDataFrame } from '../SimulatedDataFrame';

const bundlerUrl = new URL(`http://${Constants.expoConfig?.hostUri}`);
const { serverUrl, providersUrl } = getDevUrls(bundlerUrl.hostname, Number(bundlerUrl.port));

const services = {
  ...createDeviceServices({ usgsUrl: providersUrl, serverUrl, appVersion }),
  billing: new FakeBilling(AsyncStorage),
  pushGateway: new FakePushGateway(),
};

defineAlertTask(services);
pollMockPushes(services.pushGateway, providersUrl);

registerRootComponent(() => (
  <SimulatedDataFrame>
    <NotificationBanners pushGateway={services.pushGateway}>
      <App services={services} components={deviceComponents} />
    </NotificationBanners>
  </SimulatedDataFrame>
));
