import { rupees } from '@potli/rules/money.js';
import { amountAsTyped, typedAmountP } from '@potli/rules/typedAmount.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Field } from '../../components';
import { space } from '../../constants/theme';

const ABOVE_ANY_PRICE_P = rupees(100_000_000);
const NO_LIMIT = /^[\s0.]*$/;

function Limit({ label, limitP, error, onChange }) {
  const { t } = useTranslation('search');
  const [typed, setTyped] = useState({ text: '' });
  // What was typed stays as it is, until a band or Clear all sets another limit.
  const text = typed.limitP === limitP ? typed.text : amountAsTyped(limitP);

  function type(next) {
    const amountP = typedAmountP(next);
    const nextP = amountP ? Math.min(amountP, ABOVE_ANY_PRICE_P) : undefined;
    setTyped({ text: next, limitP: nextP });
    onChange(nextP);
  }

  return (
    <Field
      label={label}
      prefix="₹"
      inputMode="decimal"
      maxLength={14}
      value={text}
      error={limitP || NO_LIMIT.test(text) ? error : t('price.unreadable')}
      onChangeText={type}
    />
  );
}

/** The shopper's own limits, for when the bands are too wide. */
export function PriceRange({ draft, onChange }) {
  const { t } = useTranslation('search');
  const isReversed = draft.maxPriceP && draft.minPriceP > draft.maxPriceP;
  return (
    <View style={styles.limits}>
      {['minPriceP', 'maxPriceP'].map(limit => (
        <Limit
          key={limit}
          label={t(`price.limits.${limit}`)}
          limitP={draft[limit]}
          error={
            isReversed && limit === 'maxPriceP'
              ? t('price.reversed')
              : undefined
          }
          onChange={limitP => onChange({ [limit]: limitP })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  limits: { gap: space.sm, paddingVertical: space.sm },
});
