import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = 'screenshots-output';
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const MAX_SETTLE_ATTEMPTS = 5;

/** Repeats until two pictures are equal, so that a transition is not captured halfway. */
async function writeSettledScreenshot(page: Page, path: string): Promise<void> {
  let previousImage = await page.screenshot({ path });
  for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPTS; attempt += 1) {
    const image = await page.screenshot({ path });
    if (image.equals(previousImage)) return;
    previousImage = image;
  }
}

async function listAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(WCAG_TAGS)
    .exclude('#system-bars')
    // A browser needs keyboard focus to scroll a region; a phone does not.
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.failureSummary} ${node.html.slice(0, 300)}`),
  );
}

/** Writes `<name>-light.png` and `<name>-dark.png`, and checks both with axe. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const widthSuffix = process.env.SCREEN_WIDTH ? `-${process.env.SCREEN_WIDTH}` : '';
  const fontScaleSuffix = process.env.FONT_SCALE ? `-text${process.env.FONT_SCALE}x` : '';
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    const fileName = `${name}${widthSuffix}${fontScaleSuffix}-${colorScheme}.png`;
    await writeSettledScreenshot(page, `${OUTPUT_DIRECTORY}/${fileName}`);
    expect.soft(await listAccessibilityViolations(page), fileName).toEqual([]);
  }
}
