import { parsePayableCode } from '@potli/rules/transfers.js';
import { tryParse } from '@potli/rules/tryParse.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import * as Routes from '../../constants/routes.js';
import { readQrCodesFromGallery } from '../../device/gallery';
import { showError, showToast } from '../../utils/alerts';
import { codeRefusalMessage } from '../../utils/payments';

const refusalOf = text => tryParse(parsePayableCode, text).refusal;

export function GalleryButton() {
  const { t } = useTranslation('scan');
  const navigation = useNavigation();

  function open(texts) {
    const payable = [...new Set(texts)].filter(text => !refusalOf(text));
    if (payable.length === 1) {
      navigation.push(Routes.Amount, { qrText: payable[0], via: 'gallery' });
    } else if (payable.length > 1) {
      showToast(t('gallery.several'));
    } else if (texts.length > 0) {
      showToast(codeRefusalMessage(refusalOf(texts[0])));
    } else {
      showToast(t('gallery.none'));
    }
  }

  return (
    <Button
      compact
      variant="secondary"
      icon="image-outline"
      label={t('gallery.pick')}
      onPress={() =>
        readQrCodesFromGallery().then(texts => texts && open(texts), showError)
      }
    />
  );
}
