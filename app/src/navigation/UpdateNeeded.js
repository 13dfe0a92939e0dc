import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { MessagePage } from '../components/MessagePage';
import { showError } from '../utils/alerts';

export function UpdateNeeded({ storeUrl }) {
  const { t } = useTranslation('common');
  return (
    <MessagePage
      icon="cellphone-arrow-down"
      title={t('update.title')}
      message={t('errors.updateNeeded')}
      action={
        storeUrl && {
          label: t('update.openStore'),
          onPress: () => Linking.openURL(storeUrl).catch(showError),
        }
      }
    />
  );
}
