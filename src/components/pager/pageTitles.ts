import type { PageName } from '@/src/lib/records';

export const PAGE_TITLES: Record<PageName, string> = {
  tod: 'Time of Day',
  run: 'Run Time',
  countdown: 'Countdown',
};
