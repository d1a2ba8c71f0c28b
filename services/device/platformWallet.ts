import { addPass, canAddPasses } from '@premieroctet/react-native-wallet';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { googleIssuerIn, googlePassJson, type GoogleIssuer } from '@/services/googlePass';
import type { Wallet } from '@/services/wallet';
import { outgoingFile } from './deviceFiles';

/** The library answers at once on iOS. On Android it answers later, or rejects without Play services. */
async function hasWallet(): Promise<boolean> {
  try {
    return (await canAddPasses()) === true;
  } catch {
    return false;
  }
}

const appleWallet: Wallet = {
  canAdd: async ({ signed }) => signed !== null && hasWallet(),

  async add({ aic, signed }) {
    if (signed === null) return false;
    const file = outgoingFile(`${aic}.pkpass`);
    file.create();
    file.write(signed);
    return addPass(file.uri);
  },
};

function googleWallet(issuer: GoogleIssuer | undefined): Wallet {
  return {
    canAdd: async () => issuer !== undefined && hasWallet(),
    add: async (pass) => issuer !== undefined && addPass(googlePassJson(pass, issuer, Date.now())),
  };
}

export function platformWallet(): Wallet {
  return Platform.OS === 'ios'
    ? appleWallet
    : googleWallet(googleIssuerIn(Constants.expoConfig?.extra));
}
