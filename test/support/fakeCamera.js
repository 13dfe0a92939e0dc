import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import bwip from 'bwip-js';
import qrcode from 'qrcode-generator';

const SIDE = 480;
const QR_MODULE = 6;
const BAR_MODULE = 2;
const [BLACK, WHITE, NO_COLOUR] = [16, 235, 128];

const moduleAt = (pixel, size, count) =>
  Math.floor((pixel - SIDE / 2) / size + count / 2);

function qrCodeOf(text) {
  const code = qrcode(0, 'M');
  code.addData(text);
  code.make();
  const count = code.getModuleCount();
  return (x, y) => {
    const place = [y, x].map(pixel => moduleAt(pixel, QR_MODULE, count));
    return place.every(at => at >= 0 && at < count) && code.isDark(...place);
  };
}

function barcodeOf(text, bcid) {
  // The widths of a bar, a space, a bar and so on.
  const [{ sbs }] = bwip.raw({ bcid, text });
  const bars = sbs.flatMap((width, place) =>
    Array(width).fill(place % 2 === 0),
  );
  return x => bars[moduleAt(x, BAR_MODULE, bars.length)];
}

/**
 * `args` make Chromium film a picture. `show(text)` puts that QR code before the next camera that
 * opens, and `showBarcode(text, kind)` a barcode: `ean13`, `ean8`, `upca` or `code128`.
 */
export function fakeCamera(folder) {
  const file = join(folder, 'camera.y4m');
  const film = isDark =>
    writeFileSync(
      file,
      Buffer.concat([
        Buffer.from(
          `YUV4MPEG2 W${SIDE} H${SIDE} F10:1 Ip A1:1 C420jpeg\nFRAME\n`,
        ),
        Uint8Array.from({ length: SIDE * SIDE }, (_, index) =>
          isDark(index % SIDE, Math.floor(index / SIDE)) ? BLACK : WHITE,
        ),
        Buffer.alloc((SIDE * SIDE) / 2, NO_COLOUR),
      ]),
    );
  film(qrCodeOf(''));
  return {
    show: text => film(qrCodeOf(text)),
    showBarcode: (text, kind = 'ean13') => film(barcodeOf(text, kind)),
    args: [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${file}`,
    ],
  };
}
