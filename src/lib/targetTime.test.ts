import * as fc from 'fast-check';

import { setTimeZone } from '@/test/jest/timeZone';

import { formatDuration } from './durationFormat';
import {
  formatTargetClock,
  getTargetDurationMs,
  resolveTargetEpochMs,
  suggestTargetClock,
} from './targetTime';

it.each([
  ['UTC', '2027-01-10T10:00:00Z', '09:30', '23:30:00'],
  ['UTC', '2027-01-10T10:00:00.400Z', '09:30', '23:30:00'],
  ['UTC', '2027-01-10T19:30:00Z', '19:30', '24:00:00'],
  ['UTC', '2027-01-10T19:29:59.999Z', '19:30', '00:00:01'],
  ['UTC', '2027-12-31T23:59:00Z', '00:00', '00:01:00'],
  ['America/New_York', '2027-03-13T20:00-05:00', '19:00', '22:00:00'],
  ['America/New_York', '2027-11-06T20:00-04:00', '19:00', '24:00:00'],
  ['America/New_York', '2027-03-14T01:00-05:00', '02:30', '01:00:00'],
  ['America/New_York', '2027-11-07T01:45-04:00', '01:30', '00:45:00'],
  ['America/New_York', '2027-11-07T01:45-04:00', '01:00', '00:15:00'],
  ['America/New_York', '2027-11-07T01:45-04:00', '13:30', '12:45:00'],
  ['America/Santiago', '2027-09-04T23:30-04:00', '00:30', '00:30:00'],
  ['Australia/Lord_Howe', '2027-10-03T01:00+10:30', '03:00', '01:30:00'],
  ['Asia/Kathmandu', '2027-01-10T10:00+05:45', '10:15', '00:15:00'],
])('in %s at %s, target %s is %s away', (timeZone, now, targetClock, expected) => {
  setTimeZone(timeZone);
  const nowEpochMs = Date.parse(now);
  const durationMs = getTargetDurationMs(resolveTargetEpochMs(targetClock, nowEpochMs), nowEpochMs);
  expect(formatDuration(durationMs, 'hms')).toBe(expected);
});

it('resolves to the target clock time within the next 24 hours in a zone without daylight saving', () => {
  setTimeZone('Asia/Kolkata');
  const clockParts = fc.record({ hours: fc.nat(23), minutes: fc.nat(59) });
  fc.assert(
    fc.property(fc.integer({ min: 1.7e12, max: 2e12 }), clockParts, (nowEpochMs, clock) => {
      const target = new Date(resolveTargetEpochMs(formatTargetClock(clock), nowEpochMs));
      expect({ hours: target.getHours(), minutes: target.getMinutes() }).toEqual(clock);
      expect(Math.ceil((target.getTime() - nowEpochMs) / 86_400_000)).toBe(1);
    }),
    { numRuns: 50 },
  );
});

it.each([
  ['14:05:00', '14:10'],
  ['14:09:59', '14:10'],
  ['23:58:00', '00:00'],
])('at %s suggests %s', (time, expected) => {
  expect(suggestTargetClock(Date.parse(`2027-01-10T${time}Z`))).toBe(expected);
});
