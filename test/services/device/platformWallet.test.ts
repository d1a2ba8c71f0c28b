import { addPass, canAddPasses } from '@premieroctet/react-native-wallet';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { platformWallet } from '@/services/device/platformWallet';
import { passFactsOf } from '@/services/wallet';
import { disk } from '@/test/support/doubles/expoFileSystem';
import { english } from '@/test/support/english';

jest.mock('expo-file-system', () => jest.requireActual('@/test/support/doubles/expoFileSystem'));
jest.mock('@premieroctet/react-native-wallet', () => ({
  addPass: jest.fn(),
  canAddPasses: jest.fn(),
}));
jest.mock('expo-constants', () => ({}));

const FACTS = passFactsOf(
  { aic: '012745182', name: 'ALFA', pack: '5 mg', ingredients: [] },
  { sample: false },
  english.t,
);
const PASS = { ...FACTS, signed: new Uint8Array([1, 2, 3]) };

function walletWithIssuer(issuerId: string) {
  Object.assign(Constants, {
    expoConfig: { extra: { googleWallet: { issuerId, issuerEmail: 'owner@albarello.example' } } },
  });
  jest.mocked(canAddPasses).mockReturnValue(Platform.OS === 'ios' ? true : Promise.resolve(true));
  return platformWallet();
}

test('a configured wallet takes a pass', async () => {
  expect(await walletWithIssuer('33').canAdd(PASS)).toBe(true);
});

test('with no issuer or signed pass, the wallet takes none', async () => {
  expect(await walletWithIssuer('').canAdd({ ...PASS, signed: null })).toBe(false);
});

test('a wallet that fails to answer takes none', async () => {
  const wallet = walletWithIssuer('33');
  jest.mocked(canAddPasses).mockRejectedValue(new Error('No Play services'));

  expect(await wallet.canAdd(PASS)).toBe(false);
});

if (Platform.OS === 'ios') {
  test('Apple Wallet gets the signed bytes as a file', async () => {
    await walletWithIssuer('').add(PASS);

    expect(disk.get(jest.mocked(addPass).mock.calls[0][0])).toEqual(PASS.signed);
  });
} else {
  test("Google Wallet gets a generic object under the owner's issuer", async () => {
    await walletWithIssuer('33').add(PASS);

    expect(JSON.parse(jest.mocked(addPass).mock.calls[0][0])).toMatchObject({
      iss: 'owner@albarello.example',
      aud: 'google',
      typ: 'savetowallet',
      payload: {
        genericObjects: [
          {
            id: '33.medicine-012745182',
            classId: '33.medicine',
            barcode: { type: 'CODE_39', value: '0D4YGY' },
          },
        ],
      },
    });
  });
}
