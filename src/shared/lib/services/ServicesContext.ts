import { type ComponentType, createContext, use } from 'react';

import type { Billing } from './billing';
import type { RateSource } from './rateSource';

/** What an entry point hands to the app. A missing service reads as unavailable. */
export interface Services {
  billing?: Billing;
  rateSource?: RateSource;
  /** Rendered as the last card of Settings. */
  SettingsFooter?: ComponentType;
}

export const ServicesContext = createContext<Services>({});

export function useServices(): Services {
  return use(ServicesContext);
}
