import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

// The camera library's names, and ZXing's.
const FORMATS = {
  qr: 'QRCode',
  'ean-13': 'EAN13',
  'ean-8': 'EAN8',
  'upc-a': 'UPCA',
  'upc-e': 'UPCE',
  'code-128': 'Code128',
};

// Left to itself, ZXing fetches its WebAssembly from a CDN.
const overrides = { locateFile: () => wasmUrl };

/** Gives `[{type, value}]` for the codes of those `types` in a video or a bitmap. */
export async function readCodes(picture, { width, height }, types) {
  const canvas = new OffscreenCanvas(width, height).getContext('2d');
  canvas.fillStyle = 'white';
  canvas.fillRect(0, 0, width, height);
  canvas.drawImage(picture, 0, 0);
  const zxing = await import('zxing-wasm/reader');
  zxing.prepareZXingModule({ overrides });
  const found = await zxing.readBarcodes(
    canvas.getImageData(0, 0, width, height),
    { formats: types.map(type => FORMATS[type]) },
  );
  return found.map(({ format, text }) => ({
    type: types.find(type => FORMATS[type] === format),
    value: text,
  }));
}

export const QrReader = {
  async read(uri) {
    const picture = await createImageBitmap(await (await fetch(uri)).blob());
    const codes = await readCodes(picture, picture, ['qr']);
    return codes.map(({ value }) => value);
  },
};
