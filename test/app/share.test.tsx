import { screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { openCabinet } from '@/test/support/openCabinet';
import { aPhone, press, startApp } from '@/test/support/phone';
import { SAMPLE } from '@/test/support/sample';
import { labelSamples, openStore, sampleMedicine, writeNote } from '@/test/support/stores';

const DETAIL = `/medicine/${SAMPLE.warfarin}`;

async function openShareSheet() {
  const phone = aPhone();
  await writeNote(await openStore(phone), await sampleMedicine(SAMPLE.warfarin), 'Private');
  await startApp(DETAIL, phone);
  await press('Print or share');
  return phone;
}

test('a note that is switched off is not sent', async () => {
  const phone = await openShareSheet();

  await press('My note', 'switch');
  await press('Copy the text');

  expect(phone.copyText.mock.calls).toEqual([[expect.not.stringContaining('Private')]]);
});

test("a text message uses its platform's separator", async () => {
  const phone = await openShareSheet();

  await press('Text message');

  expect(phone.openUrl.mock.lastCall?.[0].slice(0, 10)).toBe(
    Platform.OS === 'ios' ? 'sms:&body=' : 'sms:?body=',
  );
});

test('a phone with no mail app says so', async () => {
  const phone = await openShareSheet();
  phone.openUrl.mockRejectedValue(new Error('No handler'));

  await press('E-mail');

  expect(screen.getByText('No mail app is set up on this phone')).toBeVisible();
});

test("a label's list holds that label's medicines only", async () => {
  const phone = aPhone();
  await labelSamples(phone, 'Home', [SAMPLE.warfarin]);
  await labelSamples(phone, 'Work', [SAMPLE.aspirin]);
  await startApp('/favourites', phone);
  await press('Home', 'radio');

  await press('Print or share');
  await press('Share as PDF');

  expect(phone.printer.sharePdf.mock.lastCall[0].match(/FLUVARINA|CARDOSALIX/g)).toEqual([
    'FLUVARINA',
  ]);
});

test("a cabinet's inventory is in order of expiry", async () => {
  const { phone } = await openCabinet([
    { customName: 'Later', expiry: '2029-01' },
    { customName: 'Sooner', expiry: '2028-01' },
  ]);

  await press('Print or share');
  await press('Print');

  expect(phone.printer.print.mock.lastCall[0].match(/Later|Sooner/g)).toEqual(['Sooner', 'Later']);
});

test("the wallet gets the pack's facts", async () => {
  const phone = aPhone();
  await startApp(DETAIL, phone);

  await press('Add to wallet');

  expect(phone.wallet.add.mock.lastCall[0]).toMatchObject({
    name: 'FLUVARINA',
    fields: [
      { value: '5 mg compressa - 30 compresse divisibili' },
      { value: 'Warfarin sodico' },
      { key: 'sample' },
    ],
    barcode: '2YFPD3',
  });
});

test('with no wallet, only the card is offered', async () => {
  const phone = aPhone();
  phone.wallet.canAdd.mockResolvedValue(false);

  await startApp(DETAIL, phone);

  expect(screen.getByText(/Show card|Add to wallet/)).toHaveTextContent('Show card');
});

test('the card shows the code as packs print it', async () => {
  await startApp(DETAIL);

  await press('Show card');

  expect(screen.getByText(`A${SAMPLE.warfarin}`)).toBeVisible();
});
