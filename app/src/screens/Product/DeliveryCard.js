import { FREE_DELIVERY_FROM_P } from '@potli/rules/delivery.js';
import { RETURN_DAYS } from '@potli/rules/returns.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/account';
import { BandedCard, ListRow, QueryState, Skeleton } from '../../components';
import { useJoinAction } from '../../hooks/useJoinAction';
import { errorMessage } from '../../i18n';
import { askAboutPincode, useAskedPincode } from '../../stores/askedPincode';
import { formatDate } from '../../utils/dates';
import { deliveryPromise } from '../../utils/delivery';
import { PincodeSheet } from './PincodeSheet';

function Arrival({ estimate: { served, refusal, options, takesCash } }) {
  const { t } = useTranslation('product');
  if (!served) {
    return (
      <ListRow
        icon="map-marker-off-outline"
        title={
          refusal?.code === 'groceriesNotServed'
            ? errorMessage(refusal)
            : t('delivery.notServed')
        }
        subtitle={t('delivery.tryAnother')}
        subtitleColor="caution"
      />
    );
  }
  const { day, feeP, sooner } = deliveryPromise(options);
  const date = formatDate(day);
  const notes = [
    feeP > 0 && t('delivery.freeFrom', { fromP: FREE_DELIVERY_FROM_P }),
    sooner &&
      t('delivery.orSooner', { ...sooner, date: formatDate(sooner.day) }),
    takesCash === false && t('checkout:errors.codNotOffered'),
  ];
  return (
    <ListRow
      icon="calendar-check-outline"
      title={
        feeP > 0
          ? t('delivery.paid', { date, feeP })
          : t('delivery.free', { date })
      }
      subtitle={notes.filter(Boolean).join('\n')}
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

export function DeliveryCard({ product, query }) {
  const { t } = useTranslation('product');
  const [isChanging, setChanging] = useState(false);
  const pincode = useAskedPincode() ?? query.data?.pincode;
  const change = pincode
    ? { label: t('common:change'), spokenLabel: t('delivery.changePincode') }
    : { label: t('delivery.enterPincode') };
  return (
    <>
      <BandedCard
        divided
        icon="truck-fast-outline"
        title={pincode ? t('delivery.to', { pincode }) : t('delivery.title')}
        action={{ ...change, onPress: () => setChanging(true) }}
      >
        <QueryState
          query={query}
          compact
          skeleton={<Skeleton height={31} color="hairline" />}
        >
          {estimate => <Arrival estimate={estimate} />}
        </QueryState>
        <MemberPerk isEligible={product.primeEligible} />
        <ListRow
          icon="shield-check-outline"
          title={t('delivery.protection', { days: RETURN_DAYS })}
        />
      </BandedCard>
      {isChanging && (
        <PincodeSheet
          onChoose={askAboutPincode}
          onClose={() => setChanging(false)}
        />
      )}
    </>
  );
}
