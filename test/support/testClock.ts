import type { Clock } from '../../server/src/runtime/clock';

/** Runs at real speed from an offset that tests move. */
export class TestClock implements Clock {
  private offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  advanceBy(milliseconds: number): void {
    this.offsetMs += milliseconds;
  }

  setTime(time: Date | string): void {
    this.offsetMs = new Date(time).getTime() - Date.now();
  }
}
