import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';
import type { Billing } from '../../types/billing';
import type { StoreClient } from '../../types/storeClient';
import { createStoreBilling } from '../billing/createStoreBilling';

export function createDeviceBilling(): Billing {
  return createStoreBilling(
    Platform.OS === 'ios' ? 'appStore' : 'googlePlay',
    requireOptionalNativeModule<StoreClient>('StoreBilling'),
  );
}
