import { captureRef } from 'react-native-view-shot';
import { i18n } from '../i18n';
import { showToast } from '../utils/alerts';
import { shareFile } from './share';

/** Shares a view as a picture. It needs a background colour and, for Android, `collapsable={false}`. */
export const sharePicture = (view, { filename, message }) =>
  captureRef(view, { format: 'png', result: 'base64' }).then(
    base64 => shareFile({ name: `${filename}.png`, base64 }, message),
    () => showToast(i18n.t('common:shareFailed')),
  );
