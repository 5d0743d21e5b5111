import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';
import { createDeviceBilling } from './createDeviceBilling';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));

it('attributes a purchase to the store of the platform', async () => {
  const purchase = { productId: 'app.olai.lifetime', token: '1', purchasedAt: 0, isFinished: true };
  const nativeModules = { StoreBilling: { listOwnedPurchases: async () => [purchase] } };
  requireOptionalNativeModule.mockImplementation((name) => nativeModules[name]);

  const { purchases } = await createDeviceBilling().getEntitlement();

  expect(purchases[0].storeId).toBe({ ios: 'appStore', android: 'googlePlay' }[Platform.OS]);
});

it.each(['getPlans', 'purchase', 'restore', 'getEntitlement'])(
  'rejects %s in a build without the native module',
  async (methodName) => {
    requireOptionalNativeModule.mockReturnValue(null);

    await expect(createDeviceBilling()[methodName]('daily')).rejects.toThrow('no StoreBilling');
  },
);
