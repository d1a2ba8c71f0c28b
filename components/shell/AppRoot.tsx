import { ExpoRoot } from 'expo-router';
import { ServicesProvider, type Services } from '@/context/ServicesContext';
import { routes } from './routes';

interface AppRootProps {
  services: Services;
}

export function AppRoot({ services }: AppRootProps) {
  return (
    <ServicesProvider value={services}>
      <ExpoRoot context={routes} />
    </ServicesProvider>
  );
}
