import { element } from '../system/cover.js';

/** The browser's file chooser. The library has its own, but loads its native side beside it. */
export const launchImageLibrary = () =>
  new Promise(resolve =>
    element('input', {
      type: 'file',
      accept: 'image/*',
      oncancel: () => resolve({ didCancel: true }),
      onchange: ({ target }) =>
        resolve({ assets: [{ uri: URL.createObjectURL(target.files[0]) }] }),
    }).click(),
  );
