import { parseVpa } from '@potli/rules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, ScrollView, StyleSheet, View } from 'react-native';
import { useFeature } from '../../api/features';
import {
  EmptyState,
  FormField,
  IconButton,
  Screen,
  useBottomSpace,
} from '../../components';
import * as Routes from '../../constants/routes.js';
import { colors, radii, space } from '../../constants/theme';
import { useBackCamera } from '../../device/camera';
import { useParsedForm } from '../../hooks/useParsedForm';
import { GalleryButton } from './GalleryButton';
import { Viewfinder } from './Viewfinder';

function TypeInstead() {
  const { t } = useTranslation('scan');
  const navigation = useNavigation();
  const paddingBottom = useBottomSpace();
  const form = useParsedForm({ vpa: parseVpa }, { vpa: '' });
  const proceed = form.submit(({ vpa }) =>
    navigation.navigate(Routes.Amount, { vpa }),
  );
  return (
    <View style={[styles.panel, { paddingBottom }]}>
      <GalleryButton />
      <FormField
        form={form}
        name="vpa"
        hideLabel
        label={t('typeInstead')}
        placeholder={t('typeInstead')}
        icon="at"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={proceed}
        right={
          <IconButton
            icon="chevron-right"
            variant="plain"
            label={t('common:continue')}
            onPress={proceed}
          />
        }
      />
    </View>
  );
}

function NoCamera({ problem, pays, onRetry }) {
  const { t } = useTranslation('scan');
  const actions = {
    denied: {
      label: t('sendMoney:openSettings'),
      onPress: () => Linking.openSettings(),
    },
    failed: { label: t('common:retry'), onPress: onRetry },
  };
  return (
    <ScrollView contentContainerStyle={styles.grows}>
      <EmptyState
        icon="camera-off-outline"
        title={t(`camera.${problem}.title`)}
        message={
          problem === 'missing' && !pays
            ? t('onlyBarcodes.noCamera')
            : t(`camera.${problem}.message`)
        }
        action={actions[problem]}
      />
    </ScrollView>
  );
}

export function ScanScreen({ route }) {
  const { t } = useTranslation('scan');
  // Only Home offers the scanner where there is no UPI.
  const pays = useFeature('transfers') || !route.params?.findsProducts;
  const paddingBottom = useBottomSpace();
  const camera = useBackCamera();
  const [hasFailed, setFailed] = useState(false);
  const status = hasFailed ? 'failed' : camera.status;
  const hasProblem = status !== 'ready' && status !== 'asking';
  return (
    <Screen
      title={pays ? t('title') : t('onlyBarcodes.title')}
      scroll={false}
      ground={hasProblem ? 'canvas' : 'night'}
      contentStyle={!pays && { paddingBottom }}
    >
      <View style={styles.fill}>
        {status === 'ready' && (
          <Viewfinder
            camera={camera}
            pays={pays}
            onError={() => setFailed(true)}
          />
        )}
        {hasProblem && (
          <NoCamera
            problem={status}
            pays={pays}
            onRetry={() => setFailed(false)}
          />
        )}
      </View>
      {pays && <TypeInstead />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grows: { flexGrow: 1, paddingBottom: radii.sheet },
  panel: {
    gap: space.sm,
    // The picture runs on under the rounded corners.
    marginTop: -radii.sheet,
    padding: space.gutter,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.canvas,
  },
});
