import { registerRootComponent } from 'expo';
import { version as appVersion } from '../../package.json';
import { App } from '../../src/App';
import { USGS_URL } from '../../src/services/http/officialLinks';
import { getDevUrls } from '../devUrls';
import { SimulatedDataFrame } from '../SimulatedDataFrame';
import { browserComponents } from './browserComponents';
import { createBrowserServices } from './createBrowserServices';

const isLive = process.env.EXPO_PUBLIC_DATA_MODE === 'live';
const { serverUrl, providersUrl } = getDevUrls(location.hostname, Number(location.port));
const usgsUrl = isLive ? USGS_URL : providersUrl;
const services = createBrowserServices({ usgsUrl, serverUrl, appVersion });

// Lets a developer's console, or a Playwright test, control the fakes.
Object.assign(globalThis, { olaiServices: services });

registerRootComponent(() => {
  const app = <App services={services} components={browserComponents} />;
  return isLive ? app : <SimulatedDataFrame>{app}</SimulatedDataFrame>;
});
