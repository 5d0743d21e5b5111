import { Linking, Platform } from 'react-native';

const APP_STORE_URL = 'https://apps.apple.com/account/subscriptions';
const GOOGLE_PLAY_URL = 'https://play.google.com/store/account/subscriptions';

/** Uses `Linking`, because the in-app browser would show a sign-in page instead of the store app. */
export async function openSubscriptionSettings(): Promise<void> {
  await Linking.openURL(Platform.OS === 'ios' ? APP_STORE_URL : GOOGLE_PLAY_URL);
}
