import { formatClockMinute, formatClockTime, formatDate, formatRelativeDay } from './clockFormat';

const parseTime = (time: string) => Date.parse(`2027-01-10T${time}Z`);

it.each([
  ['00:00:00', '12:00:00 AM'],
  ['09:05:07', '9:05:07 AM'],
  ['12:00:00', '12:00:00 PM'],
  ['14:05:37', '2:05:37 PM'],
])('formats %s as %s in 12-hour mode', (time, expected) => {
  expect(formatClockTime(parseTime(time), '12h')).toBe(expected);
});

it('formats midnight as 00:00:00 in 24-hour mode', () => {
  expect(formatClockTime(parseTime('00:00:00.999'), '24h')).toBe('00:00:00');
});

it.each([
  ['24h', '19:30'],
  ['12h', '7:30 PM'],
] as const)('formats a minute in %s mode', (clockFormat, expected) => {
  expect(formatClockMinute(parseTime('19:30:00'), clockFormat)).toBe(expected);
});

it('formats the date with its weekday', () => {
  expect(formatDate(parseTime('14:05:37'))).toBe('Sunday 10 January');
});

it.each([
  ['2027-01-09T23:59Z', 'yesterday'],
  ['2027-01-10T00:00Z', 'today'],
  ['2027-01-11T00:00Z', 'tomorrow'],
  ['2027-01-13T12:00Z', '13 Jan'],
])('names the day of %s as %s', (instant, expected) => {
  expect(formatRelativeDay(Date.parse(instant), parseTime('23:59:00'))).toBe(expected);
});
