import { useRouter } from 'expo-router';
import { Keyboard } from 'react-native';
import type { MedicineSummary } from '@/services/catalogue/medicine';
import type { Query } from '@/services/catalogue/search';

/** Opens a result's sheet. From a leaflet search, its reader will open at the first hit. */
export function useOpenResult() {
  const router = useRouter();

  return ({ aic }: MedicineSummary, { mode, text }: Query) => {
    Keyboard.dismiss();
    router.push({
      pathname: '/medicine/[aic]',
      params: mode === 'leaflet' ? { aic, find: text } : { aic },
    });
  };
}
