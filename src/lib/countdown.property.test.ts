import * as fc from 'fast-check';

import { NOW } from '@/test/records';

import {
  adjustRemainingMs,
  applyZeroCrossing,
  clearCountdown,
  createIdleCountdown,
  resetCountdown,
  setTarget,
  setUnitValue,
  startCountdown,
  stopCountdown,
} from './countdown';
import { getRemainingMs, isCountdownLive } from './countdownStatus';
import { formatCountdown } from './reading';
import { type Countdown, COUNTDOWN_FORMATS } from './records';
import { UNITS } from './units';

type Transition = (countdown: Countdown, nowEpochMs: number) => Countdown;

const transition = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.constantFrom<Transition>(startCountdown, startCountdown, stopCountdown),
  },
  { weight: 1, arbitrary: fc.constantFrom<Transition>(resetCountdown, clearCountdown) },
  {
    weight: 2,
    arbitrary: fc.tuple(fc.constantFrom(...UNITS), fc.nat(59)).map(
      ([unit, value]): Transition =>
        (countdown) =>
          setUnitValue(countdown, unit, value),
    ),
  },
  {
    weight: 2,
    arbitrary: fc.constantFrom(-60_000, 60_000).map(
      (deltaMs): Transition =>
        (countdown, now) =>
          adjustRemainingMs(countdown, deltaMs, now),
    ),
  },
  {
    weight: 1,
    arbitrary: fc.constant<Transition>((countdown, now) => setTarget(countdown, '14:10', now)),
  },
);
const steps = fc.array(fc.tuple(transition, fc.nat(90_000)), { maxLength: 25, size: 'max' });

/** Applies each transition, then its elapsed time, then `reload`. */
function runSteps(stepList: [Transition, number][], reload = (countdown: Countdown) => countdown) {
  let countdown = createIdleCountdown(45_000);
  let now = NOW;
  for (const [applyTransition, elapsedMs] of stepList) {
    countdown = applyTransition(countdown, now);
    now += elapsedMs;
    countdown = applyZeroCrossing(reload(countdown), now);
  }
  return { countdown, now };
}

it('never displays NaN or a negative value', () => {
  fc.assert(
    fc.property(steps, fc.constantFrom(...COUNTDOWN_FORMATS), (stepList, format) => {
      const { countdown, now } = runSteps(stepList);
      expect(formatCountdown(countdown, format, now)).toMatch(/^\+?\d+(:\d\d)*$/);
    }),
  );
});

it('never skips or repeats a second', () => {
  fc.assert(
    fc.property(steps, (stepList) => {
      const { countdown, now } = runSteps(stepList);
      fc.pre(isCountdownLive(countdown));
      const values = Array.from({ length: 70 }, (_, index) => {
        const epochMs = now + index * 1000;
        const text = formatCountdown(applyZeroCrossing(countdown, epochMs), 'seconds', epochMs);
        return text.startsWith('+') ? -Number(text) : Number(text);
      });
      expect(new Set(values.slice(1).map((value, index) => values[index] - value))).toEqual(
        new Set([1]),
      );
    }),
  );
});

it('loses no time in a pause', () => {
  fc.assert(
    fc.property(steps, fc.nat(1e8), (stepList, pauseMs) => {
      const { countdown, now } = runSteps(stepList);
      fc.pre(isCountdownLive(countdown) && countdown.targetClock === null);
      const resumed = startCountdown(stopCountdown(countdown, now), now + pauseMs);
      expect(getRemainingMs(resumed, now + pauseMs)).toBe(getRemainingMs(countdown, now));
    }),
  );
});

it('is unchanged by a save and reload after every step', () => {
  fc.assert(
    fc.property(steps, (stepList) => {
      expect(runSteps(stepList, (countdown) => JSON.parse(JSON.stringify(countdown)))).toEqual(
        runSteps(stepList),
      );
    }),
  );
});
