const MAX_REMAINING_MS = 359_999_000;

function formatSeconds(totalSeconds: number) {
  if (totalSeconds >= 360_000) return '99:59:59+';
  const parts = [totalSeconds / 3600, (totalSeconds / 60) % 60, totalSeconds % 60];
  return parts.map((part) => `${Math.floor(part)}`.padStart(2, '0')).join(':');
}

/**
 * An independent calculation of what the displays must show. It adds up true elapsed time, where
 * the app subtracts epochs, and it imports nothing from the app. It assumes the UTC zone.
 */
export class ReferenceModel {
  runTimers = { A: { isRunning: false, elapsedMs: 0 }, B: { isRunning: false, elapsedMs: 0 } };
  countdown = {
    setMs: 0,
    remainingMs: 0,
    isStarted: false,
    isCounting: false,
    msToTarget: null as number | null,
  };

  passTime(durationMs: number) {
    for (const timer of Object.values(this.runTimers)) {
      if (timer.isRunning) timer.elapsedMs += durationMs;
    }
    if (this.countdown.isCounting) this.countdown.remainingMs -= durationMs;
    if (this.countdown.msToTarget !== null) this.countdown.msToTarget -= durationMs;
  }

  changeClock(changeMs: number) {
    if (this.countdown.msToTarget === null) return;
    this.countdown.msToTarget -= changeMs;
    if (this.countdown.isCounting) this.countdown.remainingMs -= changeMs;
  }

  toggleRunTimer(id: 'A' | 'B') {
    this.runTimers[id].isRunning = !this.runTimers[id].isRunning;
  }

  resetRunTimer(id: 'A' | 'B') {
    if (!this.runTimers[id].isRunning) this.runTimers[id].elapsedMs = 0;
  }

  start() {
    const { setMs, msToTarget, remainingMs } = this.countdown;
    if (setMs === 0) return;
    Object.assign(this.countdown, {
      isStarted: true,
      isCounting: true,
      remainingMs: msToTarget ?? remainingMs,
    });
  }

  stop() {
    this.countdown.isCounting = false;
  }

  reset() {
    const { setMs, msToTarget } = this.countdown;
    this.load(setMs, msToTarget !== null && msToTarget > 0 ? msToTarget : null);
  }

  load(setMs: number, msToTarget: number | null = null) {
    this.countdown = { setMs, remainingMs: setMs, isStarted: false, isCounting: false, msToTarget };
  }

  setUnit(unitMs: number, value: number) {
    const currentValue = Math.floor(this.countdown.setMs / unitMs) % 60;
    if (!this.isLocked() && value !== currentValue) {
      this.load(this.countdown.setMs + (value - currentValue) * unitMs);
    }
  }

  setTarget(msToTarget: number) {
    if (!this.isLocked()) this.load(Math.ceil(msToTarget / 1000) * 1000, msToTarget);
  }

  adjust(deltaMs: number) {
    const remainingMs = this.countdown.remainingMs + deltaMs;
    const isAllowed = deltaMs < 0 ? remainingMs > 0 : remainingMs <= MAX_REMAINING_MS;
    if (this.countdown.isCounting && isAllowed) {
      Object.assign(this.countdown, { remainingMs, msToTarget: null });
    }
  }

  readRunTimer(id: 'A' | 'B') {
    const { elapsedMs } = this.runTimers[id];
    const tenths = elapsedMs < 3_600_000 ? `.${Math.floor(elapsedMs / 100) % 10}` : '';
    return formatSeconds(Math.floor(elapsedMs / 1000)) + tenths;
  }

  readCountdown() {
    const seconds = this.countdown.remainingMs / 1000;
    return this.isOvertime()
      ? `+${formatSeconds(Math.floor(Math.abs(seconds)))}`
      : formatSeconds(Math.ceil(seconds));
  }

  private isOvertime() {
    return this.countdown.isStarted && this.countdown.remainingMs <= 0;
  }

  private isLocked() {
    return this.countdown.isCounting || this.isOvertime();
  }
}
