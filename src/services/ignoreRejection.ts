/** For device calls whose failure must not disturb a timer, and leaves the user nothing to do. */
export function ignoreRejection(promise: Promise<unknown>): void {
  promise.catch(() => {});
}
