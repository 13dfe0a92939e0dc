import {
  checkAccompanied,
  parseAge,
  parseTravellerName,
} from '@potli/rules/flights.js';
import { parseEmail } from '@potli/rules/typedInput.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMe } from '../../api/account';
import { BandedCard, FormField, Row } from '../../components';
import { useParsedForm } from '../../hooks/useParsedForm';

const numbersTo = seats =>
  Array.from({ length: seats }, (_, index) => index + 1);

/**
 * Starts with the `{passengers, email}` of an `earlier` booking, or else with the profile's name and
 * e-mail address. `submit(save)` gives `save` the same two.
 */
export function useTravellers(seats, earlier) {
  const me = useMe().data;
  const { passengers, email } = earlier ?? {
    passengers: [{ name: me?.name }],
    email: me?.email,
  };
  const forEachSeat = fieldsOf =>
    Object.assign({}, ...numbersTo(seats).map(fieldsOf));
  const form = useParsedForm(
    {
      email: parseEmail,
      ...forEachSeat(n => ({
        [`name${n}`]: parseTravellerName,
        [`age${n}`]: parseAge,
      })),
    },
    {
      email: email ?? '',
      ...forEachSeat(n => ({
        [`name${n}`]: passengers[n - 1]?.name ?? '',
        [`age${n}`]: String(passengers[n - 1]?.age ?? ''),
      })),
    },
  );
  const submit = save =>
    form.submit(values =>
      save({
        email: values.email,
        passengers: checkAccompanied(
          numbersTo(seats).map(n => ({
            name: values[`name${n}`],
            age: values[`age${n}`],
          })),
        ),
      }),
    );
  return { form, submit };
}

export function TravellerFields({ form, seats }) {
  const { t } = useTranslation('flights');
  return (
    <BandedCard
      icon="account-multiple-outline"
      title={t('travellers')}
      note={t('booking.asOnId')}
    >
      {numbersTo(seats).map(n => (
        <Row key={n} style={styles.traveller}>
          <FormField
            form={form}
            name={`name${n}`}
            label={t('booking.name', { n })}
            autoCapitalize="words"
            autoCorrect={false}
            style={styles.name}
          />
          <FormField
            form={form}
            name={`age${n}`}
            label={t('booking.age')}
            aria-label={t('booking.ageOf', { n })}
            inputMode="numeric"
            style={styles.age}
          />
        </Row>
      ))}
      <FormField
        form={form}
        name="email"
        label={t('booking.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
      />
    </BandedCard>
  );
}

const styles = StyleSheet.create({
  traveller: { alignItems: 'flex-start' },
  name: { flex: 5 },
  age: { flex: 2 },
});
