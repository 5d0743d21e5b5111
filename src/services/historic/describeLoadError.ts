import type { LoadFailure, LoadOperation } from '../../types/dataSource';
import { HttpError } from '../http/fetchResponse';
import { describeImportError } from '../import/describeImport';
import { ImportError } from '../import/ImportError';
import { CatalogWriteError } from './savedCatalogs';

const DEFAULT_FAILURES: Record<LoadOperation, LoadFailure> = {
  open: {
    title: 'That source couldn’t be opened',
    message: 'Its copy on this device is damaged or missing. Download or load it again.',
  },
  download: {
    title: 'The download didn’t finish',
    message: 'Check your connection and try again. Nothing on this device was changed.',
  },
  import: {
    title: 'That file couldn’t be read',
    message: 'Check that it’s saved on this device and that storage isn’t full, then try again.',
  },
};

export function describeLoadError(error: unknown, operation: LoadOperation): LoadFailure {
  if (error instanceof ImportError) return describeImportError(error);
  if (error instanceof CatalogWriteError) {
    return {
      title: 'The earthquakes couldn’t be saved',
      message: 'Free up storage on this device and try again.',
    };
  }
  if (error instanceof HttpError) {
    return {
      title: 'The download isn’t available right now',
      message: 'Try again in a few minutes. Nothing on this device was changed.',
    };
  }
  return DEFAULT_FAILURES[operation];
}
