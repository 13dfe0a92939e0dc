import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BandedCard, Divider, ListRow, Timeline } from '../../components';
import { space } from '../../constants/theme';
import { copyText } from '../../device/clipboard';
import { formatMoment } from '../../utils/moment';
import { timelineOf } from './timeline';

export function Tracking({ order, updatedAt }) {
  const { t } = useTranslation('orders');
  const { courier, trackingNumber } = order;
  return (
    <BandedCard
      icon="map-marker-path"
      title={t('tracking.title')}
      note={t('tracking.updated', { time: formatMoment(updatedAt) })}
    >
      <Timeline steps={timelineOf(order)} />
      {Boolean(courier || trackingNumber) && (
        <>
          <Divider />
          <ListRow
            icon="truck-outline"
            title={courier || t('tracking.courier')}
            subtitle={trackingNumber}
            style={styles.courier}
            action={
              trackingNumber
                ? {
                    label: t('tracking.copy'),
                    spokenLabel: t('tracking.copyNumber'),
                    onPress: () => copyText(trackingNumber),
                  }
                : undefined
            }
          />
        </>
      )}
    </BandedCard>
  );
}

const styles = StyleSheet.create({
  courier: { marginVertical: -space.sm },
});
