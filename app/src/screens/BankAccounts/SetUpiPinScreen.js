import { parseCardExpiry, parseSixDigits } from '@potli/rules/pinProof.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePaymentOptions } from '../../api/payments';
import {
  Button,
  Card,
  FormField,
  Hint,
  ListRow,
  QueryState,
  Screen,
  Text,
} from '../../components';
import { Segments } from '../../components/Segments';
import { EXPIRY_MASK, SIX_DIGITS_MASK } from '../../constants/masks';
import { useFinishStep } from '../../hooks/steps';
import { useAccountAction } from '../../hooks/useAccountAction';
import { onlyFieldsOf, useParsedForm } from '../../hooks/useParsedForm';
import { accountKind, accountLabel } from '../../utils/payments';

const PROOFS = {
  card: { cardLast6: parseSixDigits, cardExpiry: parseCardExpiry },
  aadhaar: { aadhaarFirst6: parseSixDigits },
};

/** Takes what the bank asks for, and then the pad takes the bank's OTP and the new PIN. */
export function SetUpiPinScreen({ route }) {
  const { t } = useTranslation('bankAccounts');
  const { linkId } = route.params;
  const options = usePaymentOptions();
  const link = options.data?.bankLinks.find(({ id }) => id === linkId);
  const [kind, setKind] = useState('card');
  const form = useParsedForm(PROOFS[kind]);
  const action = useAccountAction();
  const finish = useFinishStep();

  const setPin = form.submit(async typed => {
    if (
      await action.run(
        { id: linkId },
        'setPin',
        onlyFieldsOf(PROOFS[kind], typed),
      )
    ) {
      finish();
    }
  });

  return (
    <Screen
      title={t('setPin')}
      footer={
        options.data && (
          <Button
            needsNetwork
            label={t('continue')}
            loading={action.isRunning}
            onPress={setPin}
          />
        )
      }
    >
      <QueryState query={options}>
        {() => (
          <>
            {link && (
              <Card paper divided>
                <ListRow
                  icon="bank-outline"
                  title={accountLabel(link)}
                  subtitle={accountKind(link)}
                />
              </Card>
            )}
            <Text color="quiet">{t('proof.why')}</Text>
            <Segments
              choices={Object.keys(PROOFS)}
              chosen={kind}
              labelOf={name => t(`proof.kinds.${name}`)}
              onChoose={setKind}
            />
            {Object.keys(PROOFS[kind]).map(name => (
              <FormField
                key={name}
                form={form}
                name={name}
                label={t(`proof.fields.${name}`)}
                mask={name === 'cardExpiry' ? EXPIRY_MASK : SIX_DIGITS_MASK}
                inputMode="numeric"
                autoComplete="off"
                onSubmitEditing={setPin}
              />
            ))}
            <Hint icon="lock-outline">{t('proof.notKept')}</Hint>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
