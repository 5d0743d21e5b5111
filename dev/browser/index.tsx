import '../disableReactTracing';
import { registerRootComponent } from 'expo';
import { version as appVersion } from '../../package.json';
import { App } from '../../src/App';
import { USGS_URL } from '../../src/services/http/officialLinks';
import { getDevUrls } from '../devUrls';
import { FakePushGateway } from '../FakePushGateway';
import { NotificationBanners } from '../NotificationBanners';
import { pollMockPushes } from '../pollMockPushes';
import { SimulatedDataFrame } from '../SimulatedDataFrame';
import { browserComponents } from './browserComponents';
import { createBrowserServices } from './createBrowserServices';

const isLive = process.env.EXPO_PUBLIC_DATA_MODE === 'live';
const { serverUrl, providersUrl } = getDevUrls(location.hostname, Number(location.port));
const usgsUrl = isLive ? USGS_URL : providersUrl;
const pushGateway = new FakePushGateway();
const services = { ...createBrowserServices({ usgsUrl, serverUrl, appVersion }), pushGateway };
if (!isLive) pollMockPushes(pushGateway, providersUrl);

// Lets a developer's console, or a Playwright test, control the fakes.
Object.assign(globalThis, { olaiServices: services });

registerRootComponent(() => {
  const app = (
    <NotificationBanners pushGateway={pushGateway}>
      <App services={services} components={browserComponents} />
    </NotificationBanners>
  );
  return isLive ? app : <SimulatedDataFrame>{app}</SimulatedDataFrame>;
});
