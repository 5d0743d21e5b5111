import type { ComputeSha256 } from '../../types/digest';

/** For Node and browsers. Hermes has no Web Crypto, so the app uses `AppServices.computeSha256`. */
export const computeWebSha256: ComputeSha256 = (bytes) => crypto.subtle.digest('SHA-256', bytes);
