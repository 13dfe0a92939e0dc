import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFeatures } from '../../api/features';
import { Card, Row, SectionTitle, Text, Touchable } from '../../components';
import { SavedBillerRow } from '../../components/partnerOrder';
import { ServicePicture } from '../../components/ServicePicture';
import { space } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { purposeTiles } from '../../utils/purposes';

function Tile({ route, icon, needsNetwork = true }) {
  const { t } = useTranslation('pay');
  const navigation = useNavigation();
  const disabled = !useIsOnline() && needsNetwork;
  const label = t(`tiles.${route}`);
  return (
    <Touchable
      label={label}
      disabled={disabled}
      onPress={() => navigation.navigate(route)}
      style={[styles.tile, disabled && styles.disabled]}
    >
      <ServicePicture route={route} icon={icon} />
      <Text variant="caption" weight="medium" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

/** The services that the server runs, and the bills that are due. */
export function ServiceTiles({ dueBills = [] }) {
  const { t } = useTranslation('pay');
  const isOnline = useIsOnline();
  const features = useFeatures();
  const tiles = purposeTiles().filter(
    ({ feature }) => !feature || features.includes(feature),
  );
  if (tiles.length === 0) {
    return null;
  }
  const payNow = (
    <Text variant="strong" color={isOnline ? 'link' : 'quiet'}>
      {t('payBill')}
    </Text>
  );
  return (
    <>
      <SectionTitle title={t('services')} />
      <Card paper divided>
        <Row wrap style={styles.tiles}>
          {tiles.map(tile => (
            <Tile key={tile.route} {...tile} />
          ))}
        </Row>
        {features.includes('bills') &&
          dueBills.map(saved => (
            <SavedBillerRow
              key={saved.id}
              saved={saved}
              iconTile={false}
              right={payNow}
              disabled={!isOnline}
            />
          ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { paddingVertical: space.md },
  tile: { flexGrow: 1, flexBasis: '22%', alignItems: 'center', gap: space.xs },
  disabled: { opacity: 0.4 },
});
