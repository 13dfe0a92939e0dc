import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSaveDownload } from '../../api/files';
import { useAgree, useConsent } from '../../api/legal';
import {
  BandedCard,
  Button,
  ListRow,
  QueryState,
  Screen,
  Text,
} from '../../components';
import * as Routes from '../../constants/routes.js';
import { formatDateTime } from '../../utils/dates';
import { LegalTextRow } from './LegalTextRow';

const DATA_COPY = { url: '/me/data-copy', name: 'potli-data.json' };

function Consent({ consent: { isNeeded, givenAt } }) {
  const { t } = useTranslation('legal');
  const navigation = useNavigation();
  return (
    <BandedCard divided icon="file-sign" title={t('consent.title')}>
      {isNeeded && (
        <ListRow
          icon="alert-outline"
          title={t('consent.needed')}
          subtitle={t('consent.how')}
        />
      )}
      {Boolean(givenAt) && (
        <ListRow
          icon="check-circle-outline"
          title={t('consent.given')}
          subtitle={formatDateTime(givenAt)}
        />
      )}
      <LegalTextRow name="terms" />
      <LegalTextRow name="privacy" />
      <ListRow
        icon="account-remove-outline"
        title={t('consent.withdraw')}
        subtitle={t('consent.withdrawDetail')}
        onPress={() => navigation.navigate(Routes.DeleteAccount)}
      />
    </BandedCard>
  );
}

function DataCopy() {
  const { t } = useTranslation('legal');
  const download = useSaveDownload();
  return (
    <BandedCard icon="database-outline" title={t('copy.title')}>
      <Text color="quiet">{t('copy.detail')}</Text>
      <Button
        compact
        needsNetwork
        variant="secondary"
        icon="download-outline"
        label={t('copy.action')}
        loading={download.isPending}
        onPress={() => download.mutate(DATA_COPY)}
      />
    </BandedCard>
  );
}

export function YourDataScreen() {
  const { t } = useTranslation('legal');
  const query = useConsent();
  const agree = useAgree();
  const footer = query.data?.isNeeded && (
    <Button
      needsNetwork
      label={t('consent.agree')}
      loading={agree.isPending}
      onPress={() => agree.mutate(query.data.version)}
    />
  );
  return (
    <Screen title={t('account:links.YourData.title')} footer={footer}>
      <DataCopy />
      <QueryState query={query}>
        {consent => <Consent consent={consent} />}
      </QueryState>
    </Screen>
  );
}
