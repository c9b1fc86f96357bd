import { useEffect, useState } from 'react';

/** Returns a flag, and a function that sets it for the next durationMs. */
export function useTimedFlag(durationMs: number): [boolean, () => void] {
  const [activationCount, setActivationCount] = useState(0);

  useEffect(() => {
    if (activationCount === 0) return;
    const timeout = setTimeout(() => setActivationCount(0), durationMs);
    return () => clearTimeout(timeout);
  }, [activationCount, durationMs]);

  return [activationCount > 0, () => setActivationCount((count) => count + 1)];
}
