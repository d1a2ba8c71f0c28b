import { ExpoRoot } from 'expo-router';
import { ServicesProvider, type Services } from '@/context/ServicesContext';

const routes = require.context('../../app', true, /\.tsx$/);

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
