import { getSwipeStep } from './swipe';

it.each([
  ['a slow, long swipe to the left', -100, 0, 1],
  ['a slow, long swipe to the right', 100, 0, -1],
  ['a slow, short swipe', -30, -100, 0],
  ['a fast, short swipe', -30, -900, 1],
  ['a swipe that is reversed at speed', -200, 900, 0],
])('gives the step of %s', (_name, translationX, velocityX, expected) => {
  expect(getSwipeStep(translationX, velocityX)).toBe(expected);
});
