import { element } from './cover.js';

export const download = (name, href) =>
  element('a', { href, download: name }).click();

export const FileSaver = {
  async save(name, type, base64) {
    download(name, `data:${type};base64,${base64}`);
    return true;
  },
};
