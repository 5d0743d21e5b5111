import { renderAsync, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../../src/App';
import { createRecordStore } from '../../src/services/storage/createRecordStore';
import type { AppServices } from '../../src/types/services';
import type { FakeServices } from '../createFakeServices';
import { fakeComponents } from './fakeComponents';

/** Launches the whole app at the link `olai://<path>`. */
export async function renderApp(services: AppServices, path = ''): Promise<void> {
  const hideSplashScreen = jest.fn();
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`olai://${path}`);
  await renderAsync(
    <App services={{ ...services, hideSplashScreen }} components={fakeComponents} />,
  );
  await waitFor(() => expect(hideSplashScreen).toHaveBeenCalled());
}

/** Closes the app and launches it again, with only what it wrote to storage. */
export async function restartApp(
  services: FakeServices,
  { path = '', isOnline = true } = {},
): Promise<void> {
  await screen.unmountAsync();
  services.network.setOnline(isOnline);
  services.recordStore = createRecordStore(services.keyValueStore);
  await renderApp(services, path);
}
