import type { Page } from '@playwright/test';
import { test } from '../support/fixtures';

const PHONE_VARIANTS = [
  { width: 390, height: 844, colorScheme: 'dark' },
  { width: 390, height: 844, colorScheme: 'light' },
] as const;

const ALL_VARIANTS = [
  ...PHONE_VARIANTS,
  { width: 320, height: 568, colorScheme: 'dark' },
  { width: 834, height: 1194, colorScheme: 'light' },
  { width: 1194, height: 834, colorScheme: 'dark' },
] as const;

/** Lets a transition and image decoding finish. */
const SETTLE_MS = 450;

const HIDE_BUNDLER_BADGE = '.__expo_fast_refresh { display: none !important; }';

type Scenario = (page: Page, captureScreen: (name: string) => Promise<void>) => Promise<void>;

function defineVariants(
  variants: readonly (typeof ALL_VARIANTS)[number][],
  title: string,
  runScenario: Scenario,
) {
  for (const { colorScheme, ...viewport } of variants) {
    const variantName = `${viewport.width}x${viewport.height}-${colorScheme}`;
    test.describe(variantName, () => {
      test.use({ viewport, colorScheme, deviceScaleFactor: viewport.width < 600 ? 2 : 1 });
      test(title, ({ page }) =>
        runScenario(page, async (name) => {
          await page.waitForTimeout(SETTLE_MS);
          await page.screenshot({
            path: `screenshots/${variantName}/${name}.png`,
            style: HIDE_BUNDLER_BADGE,
          });
        }),
      );
    });
  }
}

/** Runs a scenario of main screens in both themes and at every size. */
export function defineScreenshots(title: string, runScenario: Scenario) {
  defineVariants(ALL_VARIANTS, title, runScenario);
}

/** Runs a scenario of secondary screens or states in both themes at 390 x 844. */
export function defineStateScreenshots(title: string, runScenario: Scenario) {
  defineVariants(PHONE_VARIANTS, title, runScenario);
}
