import { Clipboard } from 'react-native-web';
import { showToast } from '../../../app/src/utils/alerts';

/** In place of a share sheet, a picture is downloaded and words are copied. `window.shared` lists both. */
async function open(content) {
  const { message, url, filename = 'potli' } = content;
  (window.shared ??= []).push(content);
  if (/^(data|blob):/.test(url)) {
    Object.assign(document.createElement('a'), {
      href: url,
      download: filename,
    }).click();
  } else {
    Clipboard.setString([message, url].filter(Boolean).join(' '));
    showToast('Copied. A phone would open its share sheet.');
  }
  return { success: true, message: '' };
}

export default { open };
