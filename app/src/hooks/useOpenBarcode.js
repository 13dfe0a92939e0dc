import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchByBarcode } from '../api/search';
import * as Routes from '../constants/routes.js';
import { haptics } from '../device/haptics';
import { showError, showToast } from '../utils/alerts';

const SAME_CODE_PAUSE_MS = 3000;

/** Gives `open(barcode)` for a camera, which reports a code many times a second while it is in view. */
export function useOpenBarcode() {
  const { t } = useTranslation('shop');
  const navigation = useNavigation();
  const last = useRef({});
  return async code => {
    const isRepeat =
      code === last.current.code &&
      Date.now() - last.current.seenAt < SAME_CODE_PAUSE_MS;
    last.current = { code, seenAt: Date.now() };
    if (isRepeat) {
      return;
    }
    haptics.tap();
    try {
      const product = await fetchByBarcode(code);
      if (navigation.isFocused()) {
        navigation.replace(Routes.Product, {
          id: product.id,
          card: { product },
          isChosen: true,
        });
      }
    } catch (error) {
      if (error.code === 'notFound') {
        showToast(t('scan.notSold', { code }));
      } else {
        showError(error);
      }
    }
  };
}
