import { NUMBER_PARSERS, OPERATORS } from '@potli/rules/recharge.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMe } from '../../api/account';
import { fetchPlans } from '../../api/recharge';
import { BandedCard, Button, FormField, IconButton } from '../../components';
import { SelectField } from '../../components/SelectField';
import * as Routes from '../../constants/routes.js';
import { space } from '../../constants/theme';
import { useParsedForm } from '../../hooks/useParsedForm';
import { OperatorSheet } from './OperatorSheet';
import { SERVICE_ICONS } from './Subscriber';

export function NumberForm({ service }) {
  const { t } = useTranslation('recharge');
  const navigation = useNavigation();
  const ownNumber = useMe().data?.phone;
  const form = useParsedForm(
    { number: NUMBER_PARSERS[service] },
    { number: '' },
  );
  const [operator, setOperator] = useState();
  const [isChoosing, setChoosing] = useState(false);
  const isMobile = service === 'mobile';

  const showPlans = form.submit(async ({ number }) => {
    await fetchPlans({ service, number, operator });
    navigation.navigate(Routes.RechargePlans, { service, number, operator });
  });
  const fillOwnNumber = {
    label: t('myNumber'),
    onPress: () => form.setValue('number', ownNumber, { shouldValidate: true }),
  };
  const contacts = (
    <IconButton
      icon="account-box-outline"
      variant="plain"
      color="link"
      label={t('contacts.pick')}
      onPress={() => navigation.navigate(Routes.RechargeContacts)}
    />
  );

  return (
    <BandedCard
      icon={SERVICE_ICONS[service]}
      title={t(`services.${service}`)}
      action={isMobile && fillOwnNumber}
    >
      <FormField
        form={form}
        name="number"
        label={t(`numbers.${service}`)}
        prefix={isMobile && '+91'}
        right={isMobile && contacts}
        hint={!isMobile && t('subscriberIdHint')}
        inputMode={isMobile ? 'tel' : 'numeric'}
        onSubmitEditing={showPlans}
      />
      <SelectField
        label={t('operator')}
        value={OPERATORS[operator]?.name ?? t('detect')}
        onPress={() => setChoosing(true)}
      />
      <Button
        needsNetwork
        label={t('seePlans')}
        loading={form.formState.isSubmitting}
        onPress={showPlans}
        style={styles.button}
      />
      <OperatorSheet
        visible={isChoosing}
        service={service}
        chosen={operator}
        onChoose={setOperator}
        onClose={() => setChoosing(false)}
      />
    </BandedCard>
  );
}

const styles = StyleSheet.create({ button: { marginVertical: space.xs } });
