import { Linking, Platform } from 'react-native';
import { openSubscriptionSettings } from './openSubscriptionSettings';

it('opens the subscription page of the platform store', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const expectedUrl = {
    ios: 'https://apps.apple.com/account/subscriptions',
    android: 'https://play.google.com/store/account/subscriptions',
  }[Platform.OS];

  await openSubscriptionSettings();

  expect(openUrl).toHaveBeenCalledWith(expectedUrl);
});
