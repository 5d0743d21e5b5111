import { buildBrandImages } from './buildBrandImages';
import { buildGeography } from './buildGeography';
import { buildMarkerImages } from './buildMarkerImages';

/** Regenerates `assets/brand`, `assets/geography` and `assets/markers` from `assets/source`. */
async function buildAssets(): Promise<void> {
  await buildBrandImages();
  await buildMarkerImages();
  await buildGeography();
}

void buildAssets();
