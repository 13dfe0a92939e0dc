import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { serverUrl } from '../../api/client';
import { EmptyState, Hint, ListRow, Text } from '../../components';
import { ProductPicture } from '../../components/ProductPicture';
import { colors, radii, space } from '../../constants/theme';
import { useCameraAccess } from '../../device/camera';
import { FaceCamera } from '../../device/tryOn';
import { describeOptions } from '../../utils/variants';

export function Mirror({ product }) {
  const { t } = useTranslation('tryOn');
  const access = useCameraAccess();
  const [faceStatus, setFaceStatus] = useState('loading');
  const status = access === 'granted' ? faceStatus : access;
  const remedy = {
    denied: { label: t('openSettings'), onPress: () => Linking.openSettings() },
    failed: {
      label: t('common:retry'),
      onPress: () => setFaceStatus('loading'),
    },
  }[status];

  if (remedy) {
    return (
      <EmptyState
        icon="camera-off-outline"
        title={t(`problems.${status}.title`)}
        message={t(`problems.${status}.message`)}
        action={remedy}
      />
    );
  }
  return (
    <>
      <View style={styles.glass}>
        {access === 'granted' && (
          <FaceCamera
            modelUrl={serverUrl(product.tryOnModelUrl)}
            onStatus={setFaceStatus}
          />
        )}
        <View role="status" aria-live="polite" style={styles.caption}>
          <Text variant="label" color="white" align="center">
            {t(`status.${status}`)}
          </Text>
        </View>
      </View>
      <ListRow
        left={<ProductPicture image={product.images[0]} size={56} />}
        title={product.title}
        subtitle={describeOptions(product.options)}
        numberOfLines={2}
      />
      <Hint icon="lock-outline">{t('private')}</Hint>
    </>
  );
}

const styles = StyleSheet.create({
  glass: {
    flex: 1,
    minHeight: 320,
    justifyContent: 'flex-end',
    alignItems: 'center',
    padding: space.lg,
    borderRadius: radii.product,
    overflow: 'hidden',
    backgroundColor: colors.night,
  },
  caption: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radii.card,
    backgroundColor: colors.band,
  },
});
