import {
  useIsFocused,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, Notice, Row, Text } from '../../components';
import * as Routes from '../../constants/routes.js';
import { colors, radii, space } from '../../constants/theme';
import { CodeCamera } from '../../device/camera';
import { useOpenBarcode } from '../../hooks/useOpenBarcode';
import { useScan } from './useScan';

const FRAME_SIZE = 280;
const QUARTER_TURNS = ['0deg', '90deg', '180deg', '270deg'];

function Frame() {
  return (
    <View style={styles.frame}>
      {QUARTER_TURNS.map(rotate => (
        <View
          key={rotate}
          style={[StyleSheet.absoluteFill, { transform: [{ rotate }] }]}
        >
          <View style={styles.corner} />
        </View>
      ))}
    </View>
  );
}

function Tool(button) {
  return (
    <View style={styles.tool}>
      <IconButton size={56} {...button} />
      <Text aria-hidden variant="label" color="white">
        {button.label}
      </Text>
    </View>
  );
}

function Guidance({ pays, findsProducts }) {
  const { t } = useTranslation('scan');
  const whenPaying = findsProducts ? t('shop:scan.point') : t('point');
  return (
    <View>
      <Text variant="heading" color="white" align="center">
        {pays ? whenPaying : t('onlyBarcodes.point')}
      </Text>
      {pays && (
        <Text color="white" align="center">
          {t('sendMoney:nameFirst')}
        </Text>
      )}
    </View>
  );
}

function LiveView({ camera, pays, scan, onError }) {
  const { t } = useTranslation('scan');
  const navigation = useNavigation();
  const [isTorchOn, setTorchOn] = useState(false);
  // Someone who came to pay at a counter has goods in view too, and their barcodes must not interrupt.
  const findsProducts = useRoute().params?.findsProducts;
  const openBarcode = useOpenBarcode();
  return (
    <View style={styles.view}>
      <CodeCamera
        camera={camera}
        isTorchOn={isTorchOn}
        onRead={(text, kind) =>
          kind === 'qr'
            ? pays && scan.read(text)
            : findsProducts && openBarcode(text)
        }
        onError={onError}
      />
      <Frame />
      {scan.reason ? (
        <Notice
          tone="negative"
          title={t('cannotPay')}
          message={scan.reason}
          style={styles.reason}
        />
      ) : (
        <Guidance pays={pays} findsProducts={findsProducts} />
      )}
      <Row>
        {camera.hasTorch && (
          <Tool
            icon="flashlight"
            label={t('torch')}
            role="switch"
            checked={isTorchOn}
            variant={isTorchOn ? 'brass' : 'glass'}
            onPress={() => setTorchOn(!isTorchOn)}
          />
        )}
        {pays && (
          <Tool
            icon="qrcode"
            label={t('myQr')}
            onPress={() => navigation.navigate(Routes.MyQr)}
          />
        )}
      </Row>
    </View>
  );
}

/** The camera is built anew each time the screen is shown: one that was only paused may read nothing. */
export function Viewfinder(props) {
  const scan = useScan();
  return useIsFocused() && <LiveView scan={scan} {...props} />;
}

const styles = StyleSheet.create({
  view: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxl,
    padding: space.gutter,
    paddingBottom: space.gutter + radii.sheet,
    overflow: 'hidden',
  },
  frame: {
    flex: 1,
    maxHeight: FRAME_SIZE,
    aspectRatio: 1,
    borderRadius: radii.sheet,
    pointerEvents: 'none',
    // Dims all of the picture outside the frame.
    boxShadow: `0 0 0 1000px ${colors.scrim}`,
  },
  corner: {
    width: 60,
    height: 60,
    borderTopWidth: 5,
    borderLeftWidth: 5,
    borderTopLeftRadius: radii.sheet,
    borderColor: colors.brass,
  },
  reason: { alignSelf: 'stretch' },
  tool: { width: 96, alignItems: 'center', gap: space.sm },
});
