import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import qrcode from 'qrcode-generator';

const SIDE = 480;
const MODULE = 6;
const [BLACK, WHITE, NO_COLOUR] = [16, 235, 128];

function brightnessOf(text) {
  const code = qrcode(0, 'M');
  code.addData(text);
  code.make();
  const count = code.getModuleCount();
  const moduleAt = pixel => Math.floor((pixel - SIDE / 2) / MODULE + count / 2);
  return Uint8Array.from({ length: SIDE * SIDE }, (_, index) => {
    const place = [Math.floor(index / SIDE), index % SIDE].map(moduleAt);
    const isInside = place.every(at => at >= 0 && at < count);
    return isInside && code.isDark(...place) ? BLACK : WHITE;
  });
}

/** `args` make Chromium film a picture. `show(text)` puts that QR code before the next camera that opens. */
export function fakeCamera(folder) {
  const file = join(folder, 'camera.y4m');
  const show = text =>
    writeFileSync(
      file,
      Buffer.concat([
        Buffer.from(
          `YUV4MPEG2 W${SIDE} H${SIDE} F10:1 Ip A1:1 C420jpeg\nFRAME\n`,
        ),
        brightnessOf(text),
        Buffer.alloc((SIDE * SIDE) / 2, NO_COLOUR),
      ]),
    );
  show('');
  return {
    show,
    args: [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${file}`,
    ],
  };
}
