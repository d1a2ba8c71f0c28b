import { createContext } from 'react';
import { useProvided } from '@/hooks/useProvided';
import type { Database } from '@/services/catalogue/database';

/** All that the app needs from the phone. The entry point hands it in. */
export interface Services {
  openDatabase(): Promise<Database>;
  /** The phone's languages, most preferred first. */
  languageTags: string[];
  openUrl(url: string): Promise<unknown>;
}

const ServicesContext = createContext<Services | null>(null);

export const ServicesProvider = ServicesContext.Provider;

export function useServices(): Services {
  return useProvided(ServicesContext, 'ServicesProvider');
}
