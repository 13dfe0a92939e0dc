import Share from 'react-native-share';
import { i18n } from '../i18n';
import { showToast } from '../utils/alerts';

/** Opens the system's share sheet with a `message`, a picture's `url` (file: or data:) and `type`, or both. */
export const share = content =>
  Share.open({
    failOnCancel: false,
    useInternalStorage: true,
    ...content,
  }).catch(() => showToast(i18n.t('common:shareFailed')));
