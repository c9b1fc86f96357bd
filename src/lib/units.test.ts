import { getDragAxis, getDragValue, getLongPressStepMs, getTapValue } from './units';

it.each([
  ['minutes', 0, 1],
  ['minutes', 59, 0],
  ['seconds', 59, 0],
  ['hours', 59, 60],
  ['hours', 99, 99],
] as const)('a tap takes %s from %i to %i', (unit, value, expected) => {
  expect(getTapValue(unit, value)).toBe(expected);
});

it.each([
  ['minutes', 240, 45, 30],
  ['minutes', 60, 0, 15],
  ['minutes', -36, 0, 7],
  ['minutes', 11, 0, 10],
  ['minutes', -11, 0, 10],
  ['minutes', -500, 0, 0],
  ['minutes', 2000, 0, 59],
  ['hours', 2000, 0, 99],
  ['minutes', 0, 40, 10],
  ['minutes', 0, 41, 0],
  ['minutes', 30, 41, 0],
  ['minutes', 0, -200, 10],
] as const)('a drag of %s from 10 by (%i, %i) gives %i', (unit, deltaX, deltaY, expected) => {
  expect(getDragValue(unit, 10, { axis: getDragAxis(deltaX, deltaY), deltaX, deltaY })).toBe(
    expected,
  );
});

it('ignores downward movement once the axis is horizontal', () => {
  expect(getDragValue('minutes', 10, { axis: 'horizontal', deltaX: 12, deltaY: 200 })).toBe(11);
});

it.each([
  [1, 500],
  [2, 700],
  [6, 1500],
  [7, 1550],
  [16, 2000],
  [59, 4150],
])('long press step %i comes %i ms after touch-down', (stepCount, expected) => {
  expect(getLongPressStepMs(stepCount)).toBe(expected);
});
