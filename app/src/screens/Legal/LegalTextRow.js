import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components';
import * as Routes from '../../constants/routes.js';

const ICONS = {
  terms: 'file-document-outline',
  privacy: 'shield-account-outline',
  returns: 'keyboard-return',
};

export function LegalTextRow({ name }) {
  const { t } = useTranslation('legal');
  const navigation = useNavigation();
  return (
    <ListRow
      icon={ICONS[name]}
      title={t(`titles.${name}`)}
      onPress={() => navigation.navigate(Routes.LegalText, { name })}
    />
  );
}
