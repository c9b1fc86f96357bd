export function clamp(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

/** Unlike the % operator, returns a value in [0, divisor) for a negative dividend too. */
export function modulo(dividend: number, divisor: number): number {
  return ((dividend % divisor) + divisor) % divisor;
}

export function roundDown(value: number, step: number): number {
  return Math.floor(value / step) * step;
}

/** Returns items[index], where index wraps around in both directions. */
export function getWrappedItem<T>(items: readonly [T, ...T[]], index: number): T {
  return items[modulo(index, items.length)] as T;
}
