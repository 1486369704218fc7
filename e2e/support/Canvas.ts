import { expect, type Locator, type Page } from '@playwright/test';

import type { Point } from '@/domain/entities';
import { getBounds } from '@/domain/geometry';
import { toScreenPoint, type Frame } from '@/domain/viewport';

import { decodeImage, type Rgb } from './media';

/** Longer than the time within which a second tap makes a double tap. */
const DOUBLE_TAP_TIMEOUT_MS = 350;
const MOVE_STEP_COUNT = 8;

/** Touches and inspects the visible drawing. Every `Point` is in the drawing's coordinates. */
export class Canvas {
  readonly element: Locator;

  constructor(private readonly page: Page) {
    this.element = page.getByTestId('drawing-canvas').filter({ visible: true });
  }

  getMarker(partNumber: number): Locator {
    return this.element.getByRole('img', {
      name: new RegExp(`^(Marker |マーカー)${partNumber}\\D`),
    });
  }

  /** Returns where the drawing is on the page, once it has stopped moving. */
  async getFrame(): Promise<Frame> {
    const raster = this.element.getByTestId('drawing-raster');
    await expect(raster.locator('img').first()).toHaveJSProperty('complete', true);
    await (await raster.elementHandle())?.waitForElementState('stable');
    return raster.evaluate((element) => {
      const { left, top, width, height } = element.getBoundingClientRect();
      return { left, top, width, height };
    });
  }

  async tap(point: Point): Promise<void> {
    await this.page.touchscreen.tap(...toScreenPoint(point, await this.getFrame()));
    await this.page.waitForTimeout(DOUBLE_TAP_TIMEOUT_MS);
  }

  async doubleTap(point: Point): Promise<void> {
    await this.page.mouse.dblclick(...toScreenPoint(point, await this.getFrame()));
  }

  /** Moves one finger per entry of `strokes` at the same time, each from one point to another. */
  async drag(...strokes: [from: Point, to: Point][]): Promise<void> {
    const frame = await this.getFrame();
    const session = await this.page.context().newCDPSession(this.page);
    for (let step = 0; step <= MOVE_STEP_COUNT; step += 1) {
      const fraction = step / MOVE_STEP_COUNT;
      const touchPoints = strokes.map(([from, to], id) => {
        const [x, y] = toScreenPoint(
          [from[0] + (to[0] - from[0]) * fraction, from[1] + (to[1] - from[1]) * fraction],
          frame,
        );
        return { id, x, y };
      });
      await session.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints,
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await session.detach();
  }

  /** Returns the colour that the screen shows at `point`. */
  async readColor(point: Point): Promise<Rgb> {
    const [x, y] = toScreenPoint(point, await this.getFrame());
    const screenshot = await this.page.screenshot({
      clip: { x: x - 1, y: y - 1, width: 2, height: 2 },
    });
    const { width, height, getPixel } = await decodeImage(screenshot);
    return getPixel(width / 2, height / 2);
  }

  /** Returns the centre of the pure red pixels that the screen shows of the drawing. */
  async findRedDot(): Promise<Point> {
    const { left, top, ...size } = await this.getFrame();
    const screenshot = await this.page.screenshot({ clip: { x: left, y: top, ...size } });
    const { width, height, getPixel } = await decodeImage(screenshot);
    const points: Point[] = [];
    for (let y = 0.5; y < height; y += 1) {
      for (let x = 0.5; x < width; x += 1) {
        const [red, green, blue] = getPixel(x, y);
        if (red > 200 && green < 60 && blue < 60) points.push([x, y]);
      }
    }
    const bounds = getBounds(points);
    return [(bounds.left + bounds.right) / 2 / width, (bounds.top + bounds.bottom) / 2 / height];
  }
}
