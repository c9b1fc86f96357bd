/** Writes screenshots/<device>/<scene>.png for every screen and state. */
import { test } from '@/test/browser/fixtures';
import {
  ACCENT_SCENES,
  type Device,
  emulateDevice,
  FULLSCREEN_DEVICES,
  FULLSCREEN_SCENES,
  PAGE_DEVICES,
  PAGE_SCENES,
  type Scene,
} from '@/test/browser/scenes';

function captureScenes(devices: Device[], scenes: Record<string, Scene>): void {
  for (const device of devices) {
    for (const [sceneName, showScene] of Object.entries(scenes)) {
      test(`${device.name}/${sceneName}`, async ({ app, page }) => {
        await emulateDevice(app, device);
        await showScene(app);
        await page.screenshot({ path: `screenshots/${device.name}/${sceneName}.png` });
      });
    }
  }
}

captureScenes(PAGE_DEVICES, PAGE_SCENES);
captureScenes(
  PAGE_DEVICES.filter(({ name }) => name === '390x844'),
  ACCENT_SCENES,
);
captureScenes(FULLSCREEN_DEVICES, FULLSCREEN_SCENES);
