import type { CDPSession } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

/** Sends real touch events, for any number of fingers, through the DevTools protocol. */
export class Touchscreen {
  private readonly fingers = new Map<number, Point>();

  constructor(private readonly session: CDPSession) {}

  async press(point: Point, fingerId = 0): Promise<void> {
    this.fingers.set(fingerId, point);
    await this.dispatchAll('touchStart');
  }

  async moveBy(deltaX: number, deltaY: number, fingerId = 0): Promise<void> {
    const { x, y } = this.getPoint(fingerId);
    this.fingers.set(fingerId, { x: x + deltaX, y: y + deltaY });
    await this.dispatchAll('touchMove');
  }

  async release(fingerId = 0): Promise<void> {
    const touchPoints = [{ id: fingerId, ...this.getPoint(fingerId) }];
    this.fingers.delete(fingerId);
    await this.session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints });
  }

  async cancel(): Promise<void> {
    this.fingers.clear();
    await this.dispatchAll('touchCancel');
  }

  private getPoint(fingerId: number): Point {
    const point = this.fingers.get(fingerId);
    if (!point) throw new Error(`fingerId ${fingerId} is not pressed.`);
    return point;
  }

  private async dispatchAll(type: 'touchStart' | 'touchMove' | 'touchCancel'): Promise<void> {
    const touchPoints = [...this.fingers].map(([id, point]) => ({ id, ...point }));
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}
