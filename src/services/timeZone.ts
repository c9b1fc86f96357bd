import { reloadAppAsync } from 'expo';

function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

const launchTimeZone = getDeviceTimeZone();

/**
 * Hermes caches the UTC offset behind Date for the life of the runtime, and React Native 0.86 never
 * resets that cache. Intl asks the system each time, so it reveals the change; a reload applies it.
 */
export async function refreshTimeZone(): Promise<void> {
  if (getDeviceTimeZone() !== launchTimeZone) await reloadAppAsync('The time zone changed');
}
