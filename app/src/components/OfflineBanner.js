import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../constants/theme';
import { recheckNetwork } from '../device/network';
import { useIsOnline } from '../hooks/useIsOnline';
import { formatShortDate, formatTime } from '../utils/dates';
import { Notice } from './Notice';

export function OfflineBanner({ savedAt }) {
  const { t } = useTranslation('common');
  if (useIsOnline()) {
    return null;
  }
  const saved = savedAt
    ? `${t('offline.saved', { date: formatShortDate(savedAt), time: formatTime(savedAt) })} `
    : '';
  return (
    <Notice
      icon="wifi-off"
      title={t('offline.title')}
      message={saved + t('offline.paused')}
      action={{ label: t('retry'), onPress: recheckNetwork }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: space.md, marginHorizontal: space.gutter },
});
