import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';

/** The `lines` of an earlier order that could not be put in the cart in full. */
export function NotAdded({ lines = [] }) {
  const { t } = useTranslation('cart');
  const describe = line =>
    line.addedQty > 0 ? t('again.fewer', line) : t('again.none', line);
  return (
    lines.length > 0 && (
      <Notice
        title={t('again.title')}
        message={lines.map(describe).join('\n')}
      />
    )
  );
}
