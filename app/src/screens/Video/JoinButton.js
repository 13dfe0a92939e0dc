import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFeature } from '../../api/features';
import { Button } from '../../components';
import * as Routes from '../../constants/routes.js';

export function JoinButton() {
  const { t } = useTranslation('video');
  const navigation = useNavigation();
  return (
    <Button
      icon="crown"
      label={t('locked.join')}
      disabled={!useFeature('membership')}
      reason={t('membership:unavailable')}
      onPress={() => navigation.navigate(Routes.Membership)}
    />
  );
}
