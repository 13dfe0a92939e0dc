import bwip from 'bwip-js';

/** Runs `openGallery`, such as a tap, and picks a picture of that QR code. */
export async function pickQrPicture(app, text, openGallery) {
  const [chooser, buffer] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    bwip.toBuffer({ bcid: 'qrcode', text, scale: 3, padding: 12 }),
    openGallery(),
  ]);
  await chooser.setFiles({ name: 'code.png', mimeType: 'image/png', buffer });
}
