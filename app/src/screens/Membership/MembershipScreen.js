import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useMembership } from '../../api/membership';
import {
  Button,
  Hint,
  QueryState,
  Screen,
  SkeletonRows,
} from '../../components';
import { LegalLinks } from '../../components/LegalLinks';
import { showError } from '../../utils/alerts';
import { JoinActions } from './JoinActions';
import { Perks } from './Perks';
import { StandingCard } from './StandingCard';

function ManageActions({ subscription: { willRenew, manageUrl } }) {
  const { t } = useTranslation('membership');
  const openStore = () => Linking.openURL(manageUrl).catch(showError);
  return (
    <>
      {willRenew && <Hint>{t('cancelHint')}</Hint>}
      <Button
        variant="secondary"
        icon="open-in-new"
        label={willRenew ? t('cancel') : t('manage')}
        needsNetwork
        onPress={openStore}
      />
    </>
  );
}

export function MembershipScreen() {
  const { t } = useTranslation('membership');
  const query = useMembership();
  const { isMember, subscription } = query.data ?? {};
  const manage = subscription && <ManageActions subscription={subscription} />;
  return (
    <Screen
      title={t('title')}
      onRefresh={query.refetch}
      savedAt={query.dataUpdatedAt}
      footer={query.data && (isMember ? manage : <JoinActions />)}
    >
      <QueryState
        query={query}
        skeleton={<SkeletonRows count={2} height={180} />}
      >
        {membership => (
          <>
            <StandingCard membership={membership} />
            <Perks />
            <LegalLinks />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
