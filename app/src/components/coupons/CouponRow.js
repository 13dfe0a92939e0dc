import { rankCoupons } from '@potli/rules/cart.js';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCouponOffers } from '../../api/cart';
import { colors, radii, space, tones } from '../../constants/theme';
import { errorMessage } from '../../i18n';
import { Disc, Icon, LinkButton, ListRow, Row } from '..';
import { CouponSheet } from './CouponSheet';

function wordsFor(coupon, best, t) {
  if (!coupon) {
    return {
      tone: 'neutral',
      title: t('add'),
      subtitle: best?.savesP > 0 && t('best', best),
    };
  }
  return coupon.refusal
    ? {
        tone: 'caution',
        title: t('notApplied', coupon),
        subtitle: errorMessage(coupon.refusal),
      }
    : {
        tone: 'positive',
        title: t('applied', coupon),
        subtitle: t('saves', coupon),
      };
}

/** The coupon of a `cart`, or the way to one. `onChoose` takes a code, or null to remove it. */
export function CouponRow({ cart, onChoose }) {
  const { t } = useTranslation('coupons');
  const [isChoosing, setChoosing] = useState(false);
  const query = useCouponOffers();
  const removing = useMutation({ mutationFn: () => onChoose(null) });
  const { coupon } = cart;
  const offers = rankCoupons(query.data ?? [], cart);
  const { tone, ...words } = wordsFor(coupon, offers[0], t);
  const ink = coupon ? tones[tone].ink : 'link';
  const look = {
    backgroundColor: colors[tones[tone].ground],
    borderColor: colors[ink],
  };
  return (
    <>
      <Row style={[styles.ticket, look]}>
        <ListRow
          {...words}
          left={
            <Disc size={36} color={coupon ? 'paper' : 'canvas'}>
              <Icon name="ticket-percent-outline" size={20} color={ink} />
            </Disc>
          }
          subtitleColor={coupon ? ink : 'positive'}
          chevron={!coupon}
          onPress={() => setChoosing(true)}
          style={styles.words}
        />
        {coupon && (
          <LinkButton
            label={t('remove')}
            spokenLabel={t('removeOne', coupon)}
            disabled={removing.isPending}
            onPress={removing.mutate}
          />
        )}
      </Row>
      {isChoosing && (
        <CouponSheet
          query={query}
          offers={offers}
          chosenCode={coupon?.code}
          onChoose={onChoose}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  ticket: {
    paddingLeft: space.md,
    paddingRight: space.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
  words: { flex: 1, minHeight: 60 },
});
