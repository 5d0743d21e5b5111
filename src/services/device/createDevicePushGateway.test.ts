import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createAlertEvent } from '../../../dev/factories/createAlertRule';
import { createDevicePushGateway } from './createDevicePushGateway';

jest.mock('expo-application', () => ({
  getAndroidId: () => 'android-id',
  getIosIdForVendorAsync: async () => 'ios-id',
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: jest.requireActual('expo-notifications/build/NotificationChannelManager.types')
    .AndroidImportance,
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const event = createAlertEvent();

function createPush(data) {
  return { request: { content: { data }, trigger: { type: 'push' } } };
}

beforeEach(() => {
  jest.resetAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });
  Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ data: 'token1' });
});

it('returns the native token once permission is granted', async () => {
  expect(await createDevicePushGateway().register()).toEqual({
    status: 'granted',
    pushToken: { platform: Platform.OS, token: 'token1' },
  });
});

it('has a high-importance channel on Android by the time it prompts', async () => {
  let channelIds;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelIds = Notifications.setNotificationChannelAsync.mock.calls
      .filter(([, { importance }]) => importance === Notifications.AndroidImportance.HIGH)
      .map(([channelId]) => channelId);
    return { status: 'granted' };
  });

  await createDevicePushGateway().register();

  expect(channelIds).toEqual(Platform.select({ android: ['alerts'], ios: [] }));
});

it('returns denied without a prompt if none is allowed', async () => {
  const registration = await createDevicePushGateway().register({ shouldPrompt: false });

  expect(registration).toEqual({ status: 'denied' });
});

it('returns no token when the push service does not answer', async () => {
  Notifications.getDevicePushTokenAsync.mockReturnValue(new Promise(() => undefined));

  const registration = createDevicePushGateway().register();
  await jest.advanceTimersByTimeAsync(5000);

  expect(await registration).toEqual({ status: 'granted', pushToken: null });
});

it('reports only the token events that change the token', async () => {
  const gateway = createDevicePushGateway();
  const listener = jest.fn();
  await gateway.register();
  gateway.onTokenChange(listener);
  const [emitToken] = Notifications.addPushTokenListener.mock.lastCall;

  emitToken({ data: 'token1' });
  emitToken({ data: 'token2' });

  expect(listener).toHaveBeenCalledTimes(1);
});

it('schedules an immediate, time-sensitive notification under its collapse id', async () => {
  await createDevicePushGateway().schedule({ collapseId: 'quake-hv1', isSilent: false, event });

  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    identifier: 'quake-hv1',
    content: { data: { event }, sound: true, interruptionLevel: 'timeSensitive' },
    trigger: Platform.OS === 'android' ? { channelId: 'alerts' } : null,
  });
});

it.each([true, false])('displays a foreground push if its listener returns %s', async (result) => {
  createDevicePushGateway().onReceive(() => result);
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  const behavior = await handleNotification(createPush({ event }));

  expect(behavior).toMatchObject({ shouldShowBanner: result, shouldPlaySound: result });
});

it('reports the tap that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: createPush({ event }),
  });
  const listener = jest.fn();

  createDevicePushGateway().onOpen(listener);

  expect(listener.mock.calls).toEqual([[event]]);
});

it('lists only the displayed notifications that hold a valid event', async () => {
  const pushes = [{ event }, { event: { id: 1 } }, null].map(createPush);
  Notifications.getPresentedNotificationsAsync.mockResolvedValue(pushes);

  expect(await createDevicePushGateway().listDisplayedEvents()).toEqual([event]);
});

it('reads the device id of its platform', async () => {
  expect(await createDevicePushGateway().getDeviceId()).toBe(`${Platform.OS}-id`);
});
