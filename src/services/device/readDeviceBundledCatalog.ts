import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import catalogAssetId from '../../../assets/catalog/hawaii-since-1900.db';

export async function readDeviceBundledCatalog(): Promise<Uint8Array> {
  // In a release build this copies the asset out of the app package, without a network request.
  const { localUri, name } = await Asset.fromModule(catalogAssetId).downloadAsync();
  if (localUri === null) throw new Error(`Asset ${name} has no localUri`);
  return new File(localUri).bytes();
}
