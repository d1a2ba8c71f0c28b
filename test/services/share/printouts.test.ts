import { openCatalogue } from '@/services/catalogue/catalogue';
import { labelPrintout } from '@/services/share/labelPrintout';
import { medicinePrintout } from '@/services/share/medicinePrintout';
import { toHtml } from '@/services/share/toHtml';
import { toText } from '@/services/share/toText';
import { sheetSections } from '@/services/sheetFields';
import { sampleDatabase } from '@/test/support/catalogues';
import { english } from '@/test/support/english';
import { SAMPLE } from '@/test/support/sample';
import { sampleMedicine } from '@/test/support/stores';
import { mailLink, smsLink } from '@/utils/messageLinks';

const PACK = '<5 MG COMPRESSE> 14 COMPRESSE';
const NOTE = '<script>alert(1)</script> &body=x #1+1';

async function awkwardPrintout() {
  const medicine = { ...(await sampleMedicine(SAMPLE.warfarin)), pack: PACK };
  return medicinePrintout(
    await openCatalogue(sampleDatabase()),
    medicine,
    { documents: ['leaflet'], note: NOTE },
    english.t,
  );
}

test('markup in a note or a pack text stays text in HTML', async () => {
  const html = toHtml(await awkwardPrintout());

  expect(html).toContain('&lt;script&gt;alert(1)&lt;/script&gt; &amp;body=x');
  expect(html).toContain('&lt;5 MG COMPRESSE&gt; 14 COMPRESSE');
});

test.each([
  ['mailto', (text: string) => mailLink('Subject', text, '[shortened]')],
  ['sms', (text: string) => smsLink('android', text, '[shortened]')],
])('awkward text comes out whole from a %s link', async (_, linkTo) => {
  const [body] = new URL(linkTo(toText(await awkwardPrintout()))).searchParams.getAll('body');

  expect(body).toContain(NOTE);
  expect(body).toContain(PACK);
});

test.each([toHtml, toText])('%p states where its data comes from', async (write) => {
  const written = write(await awkwardPrintout());

  expect(written).toContain('Albarello · Data updated to: 15 Dec 2026');
  expect(written).toContain('Sample data, not for clinical use');
});

test("the shared text has every row of Detail's table", async () => {
  const fields = sheetSections(await sampleMedicine(SAMPLE.warfarin), english.t).flatMap(
    (section) => section.fields,
  );

  expect(toText(await awkwardPrintout())).toContain(
    fields.map(({ label, value }) => `${label}: ${value}`).join('\n'),
  );
});

test.each([
  '- FLUVARINA; 5 mg compressa - 30 compresse divisibili; Warfarin sodico; At six',
  '- Major: Acido acetilsalicilico + warfarin (CARDOSALIX, FLUVARINA). Contraindicated in some cases',
  '- Could not be checked: ALLERIVA (cetirizina).',
])("a label's list has the line %s", async (line) => {
  const medicines = await Promise.all(
    [SAMPLE.warfarin, SAMPLE.aspirin, SAMPLE.cetirizine].map(sampleMedicine),
  );
  const list = {
    name: 'Home',
    medicines,
    notes: new Map([[SAMPLE.warfarin, 'At six']]),
    today: '2027-01-07',
  };

  const text = toText(await labelPrintout(await openCatalogue(sampleDatabase()), list, english.t));

  expect(text.split('\n')).toContain(line);
});
