import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMe } from '../api/account';
import { useFeature } from '../api/features';
import * as Routes from '../constants/routes.js';

/** The action that opens Membership, for someone who is not a member and could become one. */
export function useJoinAction() {
  const { t } = useTranslation('product');
  const navigation = useNavigation();
  const isOffered = useFeature('membership');
  const canJoin = useMe().data?.isMember === false && isOffered;
  return canJoin
    ? {
        label: t('join'),
        spokenLabel: t('joinMembership'),
        onPress: () => navigation.navigate(Routes.Membership),
      }
    : undefined;
}
