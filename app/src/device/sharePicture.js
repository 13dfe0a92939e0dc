import { captureRef } from 'react-native-view-shot';
import { i18n } from '../i18n';
import { showToast } from '../utils/alerts';
import { share } from './share';

/** Shares a view as a picture. It needs a background colour and, for Android, `collapsable={false}`. */
export const sharePicture = (view, { filename, message }) =>
  captureRef(view, { format: 'png', result: 'data-uri' }).then(
    url => share({ url, type: 'image/png', filename, message }),
    () => showToast(i18n.t('common:shareFailed')),
  );
