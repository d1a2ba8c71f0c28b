import assert from 'node:assert/strict';
import { runCommand } from '@/scripts/support/command';
import { startPreview } from './startPreview';

runCommand(async () => {
  const preview = await startPreview();
  try {
    const page = await preview.newPhone();
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));

    await page.goto('/');
    await page.getByRole('radio', { name: 'Ingredient' }).click();
    await page.getByRole('searchbox').fill('warfarin');
    await page.getByRole('button', { name: /FLUVARINA/ }).click();
    await page.getByLabel('Active ingredient: Warfarin sodico').waitFor();

    assert.deepEqual(errors, []);
    console.log('The walk through the preview passed.');
  } finally {
    await preview.close();
  }
});
