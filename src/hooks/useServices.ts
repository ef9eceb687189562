import { createContext, use } from 'react';

import type { Repositories } from '@/services/database/repositories';
import type { PlatformServices } from '@/services/platformServices';
import type { RoundStore } from '@/stores/roundStore';

export interface AppServices
  extends Repositories, Pick<PlatformServices, 'createId' | 'exportService'> {
  roundStore: RoundStore;
  /** Reloads what the screens show. Call it after a write. */
  refreshQueries: () => void;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesContext provider');
  }
  return services;
}
