import { FREE_DELIVERY_FROM_P } from '@potli/rules/delivery.js';
import { RETURN_DAYS } from '@potli/rules/returns.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { useMe } from '../../api/account';
import { onSignOut } from '../../api/session';
import { useDeliveryEstimate } from '../../api/storefront';
import { BandedCard, ListRow, QueryState, Skeleton } from '../../components';
import { useJoinAction } from '../../hooks/useJoinAction';
import { formatDate } from '../../utils/dates';
import { PincodeSheet } from './PincodeSheet';

// A pincode that was asked about stays for the next product too, until the app is closed.
const useAsked = create(() => ({ pincode: undefined }));
onSignOut(() => useAsked.setState({ pincode: undefined }));

function Arrival({ estimate: { served, options } }) {
  const { t } = useTranslation('product');
  if (!served) {
    return (
      <ListRow
        icon="map-marker-off-outline"
        title={t('delivery.notServed')}
        subtitle={t('delivery.tryAnother')}
        subtitleColor="caution"
      />
    );
  }
  const { day, feeP } = options.find(({ type }) => type === 'standard');
  const fastest = options.find(({ type }) => type === 'oneDay');
  const date = formatDate(fastest.feeP <= feeP ? fastest.day : day);
  const notes = [
    feeP > 0 && t('delivery.freeFrom', { fromP: FREE_DELIVERY_FROM_P }),
    fastest.feeP > feeP &&
      fastest.day < day &&
      t('delivery.orTomorrow', { feeP: fastest.feeP }),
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

export function DeliveryCard({ product }) {
  const { t } = useTranslation('product');
  const [isChanging, setChanging] = useState(false);
  const asked = useAsked(state => state.pincode);
  const query = useDeliveryEstimate(product.id, asked);
  const pincode = asked ?? query.data?.pincode;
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
          onChoose={chosen => useAsked.setState({ pincode: chosen })}
          onClose={() => setChanging(false)}
        />
      )}
    </>
  );
}
