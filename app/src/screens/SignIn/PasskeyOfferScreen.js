import { useTranslation } from 'react-i18next';
import { Card, LinkButton, ListRow } from '../../components';
import { AddPasskeyButton } from '../../components/AddPasskeyButton';
import { closePasskeyOffer } from './passkeyOffer';
import { SignInStep } from './SignInStep';

const BENEFITS = {
  quick: 'fingerprint',
  safe: 'shield-check-outline',
  optional: 'message-text-outline',
};

export function PasskeyOfferScreen() {
  const { t } = useTranslation('signIn');
  return (
    <SignInStep title={t('offer.title')} intro={t('offer.message')}>
      <Card divided>
        {Object.entries(BENEFITS).map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            iconTile
            title={t(`offer.benefits.${name}.title`)}
            subtitle={t(`offer.benefits.${name}.detail`)}
          />
        ))}
      </Card>
      <AddPasskeyButton onAdded={closePasskeyOffer} />
      <LinkButton label={t('offer.notNow')} onPress={closePasskeyOffer} />
    </SignInStep>
  );
}
