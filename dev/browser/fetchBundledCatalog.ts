import { Asset } from 'expo-asset';
import catalogAssetId from '../../assets/catalog/hawaii-since-1900.db';

export async function fetchBundledCatalog(): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(catalogAssetId).uri);
  return new Uint8Array(await response.arrayBuffer());
}
