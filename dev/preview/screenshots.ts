import { rmSync } from 'node:fs';
import path from 'node:path';
import { runCommand } from '@/scripts/support/command';
import { PROJECT_ROOT } from '@/scripts/support/paths';
import { personalTour } from './personalTour';
import { referenceTour } from './referenceTour';
import { startPreview, type Preview } from './startPreview';
import { Visitor } from './visitor';

const FOLDER = path.join(PROJECT_ROOT, 'screenshots');
const SETTLE_MS = 900;
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];

async function drawEveryScreen(
  preview: Preview,
  locale: string,
  colorScheme: 'light' | 'dark',
  viewport: (typeof VIEWPORTS)[number],
) {
  const folder = path.join(FOLDER, `${locale}-${colorScheme}-${viewport.width}`);
  const page = await preview.newPhone({ locale, colorScheme, viewport });
  const visitor = new Visitor(page, locale, async (screen) => {
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: path.join(folder, `${screen}.png`) });
  });
  await referenceTour(visitor);
  await personalTour(visitor);
  console.log(folder);
}

runCommand(async () => {
  rmSync(FOLDER, { recursive: true, force: true });
  const preview = await startPreview();
  try {
    for (const locale of ['en-GB', 'it-IT']) {
      for (const scheme of ['light', 'dark'] as const) {
        await Promise.all(
          VIEWPORTS.map((viewport) => drawEveryScreen(preview, locale, scheme, viewport)),
        );
      }
    }
  } finally {
    await preview.close();
  }
});
