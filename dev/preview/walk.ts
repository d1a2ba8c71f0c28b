import assert from 'node:assert/strict';
import { runCommand } from '@/scripts/support/command';
import { personalTour } from './personalTour';
import { referenceTour } from './referenceTour';
import { startPreview } from './startPreview';
import { Visitor } from './visitor';

runCommand(async () => {
  const preview = await startPreview();
  try {
    const page = await preview.newPhone();
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));

    const visitor = new Visitor(page, 'en-GB', async (screen) =>
      assert.deepEqual({ screen, errors }, { screen, errors: [] }),
    );
    await referenceTour(visitor);
    await personalTour(visitor);
    console.log('The walk through the preview passed.');
  } finally {
    await preview.close();
  }
});
