import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { AppRoot } from '@/components/shell/AppRoot';
import type { Services } from '@/context/ServicesContext';
import { phoneServices } from '@/services/device/phoneServices';
import { platformSyncStore } from '@/services/device/platformSyncStore';
import { StoreBilling } from '@/services/device/storeBilling';

const services: Services = {
  ...phoneServices,
  billing: new StoreBilling(),
  syncStore: platformSyncStore(),
};

registerRootComponent(() => <AppRoot services={services} />);
