import Clipboard from '@react-native-clipboard/clipboard';
import { i18n } from '../i18n';
import { showToast } from '../utils/alerts';

export function copyText(text) {
  Clipboard.setString(text);
  showToast(i18n.t('common:copied'));
}
