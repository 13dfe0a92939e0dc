import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { LinkButton, ListRow, Row } from '..';

/** What can still be chosen about the selected method. */
export function MethodDetails({ choice }) {
  const { t } = useTranslation('payment');
  const { method, bankLinks, cards, card, saveCard } = choice;
  const isByCard = method === 'card' || method === 'emi';
  const links = [
    method === 'upi' &&
      bankLinks.length > 1 && ['account', t('picker.changeAccount')],
    method === 'netbanking' && ['bank', t('picker.chooseBank')],
    method === 'emi' && ['plan', t('picker.choosePlan')],
    isByCard && cards.length > 0 && ['card', t('picker.changeCard')],
  ].filter(Boolean);
  return (
    <View style={styles.details}>
      {isByCard && !card && (
        <ListRow
          title={t('picker.saveCard')}
          subtitle={t('picker.saveCardHint')}
          control="checkbox"
          checked={saveCard}
          onPress={() => choice.pick({ saveCard: !saveCard })}
        />
      )}
      <Row gap="xl">
        {links.map(([sheet, label]) => (
          <LinkButton
            key={sheet}
            label={label}
            onPress={() => choice.pickIn(sheet)}
            style={styles.link}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { paddingLeft: space.xxl + space.md },
  link: { flexShrink: 1, marginTop: -space.sm },
});
