/** A swipe of this many points counts even when it is slow. */
const COMMIT_DISTANCE = 56;
/** A swipe that ends at this speed, in points per second, goes by its final direction. */
const FLING_VELOCITY = 400;

/**
 * Returns 1 for a swipe to the left (next), −1 for one to the right (previous), and 0 for one
 * that is too short or ends with a fling in the opposite direction.
 */
export function getSwipeStep(translationX: number, velocityX: number): number {
  'worklet';
  const step = translationX < 0 ? 1 : -1;
  if (Math.abs(velocityX) >= FLING_VELOCITY) return translationX * velocityX > 0 ? step : 0;
  return Math.abs(translationX) >= COMMIT_DISTANCE ? step : 0;
}
