import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { AppRoot } from '@/components/shell/AppRoot';
import type { Services } from '@/context/ServicesContext';
import { phoneServices } from '@/services/device/phoneServices';
import { StoreBilling } from '@/services/device/storeBilling';

const services: Services = { ...phoneServices, billing: new StoreBilling() };

registerRootComponent(() => <AppRoot services={services} />);
