import { Clipboard } from 'react-native-web';
import { showToast } from '../../../app/src/utils/alerts';
import { download } from '../system/fileSaver.js';

/** In place of a share sheet, a file is downloaded and words are copied. `window.shared` lists both. */
async function open(content) {
  const { message, url, filename = 'potli' } = content;
  (window.shared ??= []).push(content);
  if (/^(data|blob):/.test(url)) {
    download(filename, url);
  } else {
    Clipboard.setString([message, url].filter(Boolean).join(' '));
    showToast('Copied. A phone would open its share sheet.');
  }
  return { success: true, message: '' };
}

export default { open };
