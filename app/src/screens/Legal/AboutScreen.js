import { contactLink, knownFacts, LEGAL_TEXTS } from '@potli/rules/legal.js';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useShopFacts } from '../../api/legal';
import {
  BandedCard,
  Card,
  ListRow,
  QueryState,
  Screen,
} from '../../components';
import { showToast } from '../../utils/alerts';
import { LegalTextRow } from './LegalTextRow';

const ICONS = {
  seller: 'storefront-outline',
  customerCare: 'headset',
  grievanceOfficer: 'scale-balance',
  paymentProvider: 'bank-outline',
};

function Fact({ fact, value }) {
  const { t } = useTranslation('legal');
  const link = contactLink(fact, value);
  const open = () => Linking.openURL(link).catch(() => showToast(t('noApp')));
  return (
    <ListRow
      title={value}
      subtitle={t(`facts.${fact}`)}
      onPress={link && open}
    />
  );
}

export function AboutScreen() {
  const { t } = useTranslation('legal');
  return (
    <Screen title={t('titles.about')}>
      <Card divided>
        {LEGAL_TEXTS.map(name => (
          <LegalTextRow key={name} name={name} />
        ))}
      </Card>
      <QueryState query={useShopFacts()}>
        {shop =>
          knownFacts(shop).map(([party, facts]) => (
            <BandedCard
              divided
              key={party}
              icon={ICONS[party]}
              title={t(`parties.${party}`)}
            >
              {facts.map(([fact, value]) => (
                <Fact key={fact} fact={fact} value={value} />
              ))}
            </BandedCard>
          ))
        }
      </QueryState>
    </Screen>
  );
}
