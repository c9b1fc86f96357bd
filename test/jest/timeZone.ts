/** Sets the zone of Date until the end of the test. Available in the "logic" project. */
export const { setTimeZone } = globalThis as unknown as { setTimeZone(timeZone: string): void };
