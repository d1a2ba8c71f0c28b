import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { AppRoot } from '@/components/shell/AppRoot';
import type { Services } from '@/context/ServicesContext';
import { phoneServices } from '@/services/device/phoneServices';

const services: Services = { ...phoneServices };

registerRootComponent(() => <AppRoot services={services} />);
