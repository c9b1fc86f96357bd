import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { ignoreRejection } from '@/src/services/ignoreRejection';
import type { Services } from '@/src/services/services';

import { App } from './App';

export function registerApp(services: Services): void {
  ignoreRejection(preventAutoHideAsync());
  registerRootComponent(() => <App services={services} />);
}
