import { useEffect } from 'react';
import { Dimensions } from 'react-native';

import { useServices } from '@/src/context/ServicesContext';
import { isTabletSize } from '@/src/lib/layout';
import { ignoreRejection } from '@/src/services/ignoreRejection';

import { useIsForeground } from './useIsForeground';

/** Landscape in Fullscreen; otherwise portrait on a phone and free on a tablet. */
export function useOrientationLock(isFullscreen: boolean): void {
  const services = useServices();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isForeground) return;
    const pageOrientation = isTabletSize(Dimensions.get('screen')) ? 'any' : 'portrait';
    ignoreRejection(services.lockOrientation(isFullscreen ? 'landscape' : pageOrientation));
  }, [services, isFullscreen, isForeground]);
}
