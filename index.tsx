import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { AppRoot } from '@/components/shell/AppRoot';
import type { Services } from '@/context/ServicesContext';
import { phoneServices } from '@/services/device/phoneServices';
import { platformSyncStore } from '@/services/device/platformSyncStore';
import { platformWallet } from '@/services/device/platformWallet';
import { StoreBilling } from '@/services/device/storeBilling';

const services: Services = {
  ...phoneServices,
  billing: new StoreBilling(),
  syncStore: platformSyncStore(),
  wallet: platformWallet(),
};

registerRootComponent(() => <AppRoot services={services} />);
