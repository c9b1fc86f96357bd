import { useEffect } from 'react';

import { useServices } from '@/src/context/ServicesContext';
import { ignoreRejection } from '@/src/services/ignoreRejection';

import { useIsForeground } from './useIsForeground';

/**
 * The tag is released in the background and taken again on return: Android ignores a tag that is
 * already active, even when its window has been recreated since.
 */
export function useKeepAwake(tag: string, isEnabled: boolean): void {
  const services = useServices();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isEnabled || !isForeground) return;
    ignoreRejection(services.activateKeepAwake(tag));
    return () => ignoreRejection(services.deactivateKeepAwake(tag));
  }, [services, tag, isEnabled, isForeground]);
}
