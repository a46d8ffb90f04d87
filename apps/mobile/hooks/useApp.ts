import { createContext, use, type Context } from 'react';

import type { AppModel } from '../lib/appModel';
import type { Services } from '../lib/services';

export type App = Services & AppModel;

export const AppContext = createContext<App | undefined>(undefined);

export function useRequiredContext<T>(context: Context<T | undefined>): T {
  const value = use(context);
  if (value === undefined) throw new Error('This hook must be called inside AppProvider');
  return value;
}

export function useApp(): App {
  return useRequiredContext(AppContext);
}
