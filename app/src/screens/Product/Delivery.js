import { FREE_DELIVERY_FROM_P } from '@potli/rules/delivery.js';
import { RETURN_DAYS } from '@potli/rules/returns.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMe } from '../../api/account';
import { ListRow, Loading, Skeleton } from '../../components';
import { useJoinAction } from '../../hooks/useJoinAction';
import { errorMessage } from '../../i18n';
import { askAboutPincode, useAskedPincode } from '../../stores/askedPincode';
import { formatDate } from '../../utils/dates';
import { deliveryPromise } from '../../utils/delivery';
import { PincodeSheet } from './PincodeSheet';

function arrivalOf(t, { served, refusal, options, takesCash }) {
  if (!served) {
    return {
      icon: 'map-marker-off-outline',
      title:
        refusal?.code === 'groceriesNotServed'
          ? errorMessage(refusal)
          : t('delivery.notServed'),
      notes: [t('delivery.tryAnother')],
      subtitleColor: 'caution',
    };
  }
  const { day, feeP, sooner } = deliveryPromise(options);
  const date = formatDate(day);
  return {
    title:
      feeP > 0
        ? t('delivery.paid', { date, feeP })
        : t('delivery.free', { date }),
    notes: [
      feeP > 0 && t('delivery.freeFrom', { fromP: FREE_DELIVERY_FROM_P }),
      sooner &&
        t('delivery.orSooner', { ...sooner, date: formatDate(sooner.day) }),
      takesCash === false && t('checkout:errors.codNotOffered'),
    ],
  };
}

function Arrival({ query, onChange }) {
  const { t } = useTranslation('product');
  const pincode = useAskedPincode() ?? query.data?.pincode;
  if (query.isLoading) {
    return (
      <Loading>
        <Skeleton height={52} radius="field" />
      </Loading>
    );
  }
  const change = pincode
    ? { label: t('common:change'), spokenLabel: t('delivery.changePincode') }
    : { label: t('delivery.enterPincode') };
  const { notes = [], ...row } = query.data
    ? arrivalOf(t, query.data)
    : {
        title: t('delivery.unknown'),
        action: { label: t('common:retry'), onPress: query.refetch },
      };
  return (
    <ListRow
      icon="truck-fast-outline"
      subtitle={[pincode && t('delivery.to', { pincode }), ...notes]
        .filter(Boolean)
        .join('\n')}
      action={{ ...change, onPress: onChange }}
      {...row}
    />
  );
}

function MemberPerk({ isEligible }) {
  const { t } = useTranslation('product');
  const join = useJoinAction();
  const offer = useMe().data?.isMember
    ? t('delivery.perkYours')
    : t('delivery.eligible');
  return (
    <ListRow
      icon="crown-outline"
      title={t('delivery.perk')}
      subtitle={offer}
      disabled={!isEligible}
      reason={t('delivery.notEligible')}
      action={isEligible && join}
    />
  );
}

export function Delivery({ product, query }) {
  const { t } = useTranslation('product');
  const [isChanging, setChanging] = useState(false);
  return (
    <View>
      <Arrival query={query} onChange={() => setChanging(true)} />
      <MemberPerk isEligible={product.primeEligible} />
      <ListRow
        icon="shield-check-outline"
        title={t('delivery.protection', { days: RETURN_DAYS })}
      />
      {isChanging && (
        <PincodeSheet
          onChoose={askAboutPincode}
          onClose={() => setChanging(false)}
        />
      )}
    </View>
  );
}
