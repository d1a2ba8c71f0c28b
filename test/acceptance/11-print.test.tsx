import { aPhone, press, startApp, type } from '@/test/support/phone';
import { SAMPLE } from '@/test/support/sample';

test('11. a printed medicine holds its sheet, leaflet, pharmacology, note', async () => {
  const phone = aPhone();
  await startApp(`/medicine/${SAMPLE.warfarin}`, phone);
  await press('Add a note');
  await type('My note', 'At six');
  await press('Back');

  await press('Print or share');
  await press('Print');

  const [html] = phone.printer.print.mock.lastCall;
  expect(html).toContain('<dt>Active ingredient</dt><dd>Warfarin sodico</dd>');
  expect(html).toContain('<h3>4. Possibili effetti indesiderati</h3>');
  expect(html).toContain('<h3>5.2 Proprietà farmacocinetiche</h3>');
  expect(html).toContain('<p>At six</p>');
});
