import { useTranslation } from 'react-i18next';
import { accountLabel } from '../../utils/payments';
import { Card, Disc, ListRow, Logo } from '..';
import { MethodDetails } from './MethodDetails';
import { UpiAppTiles } from './UpiAppTiles';

function LinkedAccountRow({ choice }) {
  const { t } = useTranslation('payment');
  const { bankLink, bankLinks } = choice;
  const isChosen = choice.method === 'upi' && !choice.upiApp;
  return (
    <>
      <ListRow
        left={
          <Disc size={24} color="navy">
            <Logo size={15} />
          </Disc>
        }
        title={t('picker.potliUpi')}
        subtitle={bankLink ? accountLabel(bankLink) : t('picker.linkNext')}
        control="radio"
        checked={isChosen}
        disabled={!bankLink && bankLinks.length > 0}
        reason={t('picker.bankDown', { bank: bankLinks[0]?.bankName })}
        onPress={() => choice.pickMethod('upi', { upiApp: null })}
      />
      {isChosen && <MethodDetails choice={choice} />}
    </>
  );
}

/** The phone's other UPI apps, a linked account, and a code for another phone. */
export function UpiChoices({ choice }) {
  const { t } = useTranslation('payment');
  const chosenId = choice.method === 'upi' && choice.upiApp;
  const installed = choice.upiApps.filter(id => id !== 'qr');
  const choose = upiApp => choice.pickMethod('upi', { upiApp });
  return (
    <Card paper divided>
      {installed.length > 0 && (
        <UpiAppTiles ids={installed} chosenId={chosenId} onChoose={choose} />
      )}
      {choice.canLink && <LinkedAccountRow choice={choice} />}
      <ListRow
        icon="qrcode"
        title={t('picker.qr')}
        control="radio"
        checked={chosenId === 'qr'}
        onPress={() => choose('qr')}
      />
    </Card>
  );
}
