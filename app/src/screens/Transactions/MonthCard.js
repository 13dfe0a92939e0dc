import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Amount,
  Card,
  IconButton,
  Row,
  Text,
  Touchable,
} from '../../components';
import { colors, radii, space } from '../../constants/theme';
import { monthIndex, monthName } from './periods';

const CHARTED_MONTHS = 6;
const BAR = { shortest: 3, tallest: 56 };

function Total({ direction, amountP }) {
  const { t } = useTranslation('transactions');
  return (
    <View accessible style={styles.total}>
      <Row>
        <View style={[styles.key, styles[direction]]} />
        <Text variant="caption" color="quiet">
          {t(`month.${direction}`)}
        </Text>
      </Row>
      <Amount
        variant="title"
        amountP={amountP}
        color={direction === 'in' ? 'positive' : 'navy'}
      />
    </View>
  );
}

function Chart({ months, month, onChange }) {
  const { t } = useTranslation('transactions');
  const mostP = Math.max(1, ...months.flatMap(({ inP, outP }) => [inP, outP]));
  const sized = amountP => ({
    height: Math.max(BAR.shortest, (BAR.tallest * amountP) / mostP),
  });
  return (
    <Row style={styles.chart}>
      {months.map(totals => {
        const isShown = totals.month === month;
        return (
          <Touchable
            key={totals.month}
            role="radio"
            checked={isShown}
            label={`${monthName(totals.month)}: ${t('month.totals', totals)}`}
            onPress={() => onChange(totals.month)}
            style={[styles.column, isShown && styles.shown]}
          >
            <View style={styles.bars}>
              <View style={[styles.bar, styles.in, sized(totals.inP)]} />
              <View style={[styles.bar, styles.out, sized(totals.outP)]} />
            </View>
            <Text
              variant="caption"
              color={isShown ? 'navy' : 'quiet'}
              weight={isShown ? 'bold' : 'regular'}
            >
              {t(`month.short.${monthIndex(totals.month)}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

/** One month's totals, above a chart of the six among which it falls. `months` are newest first. */
export function MonthCard({ months, month, onChange }) {
  const { t } = useTranslation('transactions');
  const place = months.findIndex(totals => totals.month === month);
  const chartStart = Math.min(
    place - (place % CHARTED_MONTHS),
    months.length - CHARTED_MONTHS,
  );
  const stepTo = other => ({
    repeatable: true,
    variant: 'plain',
    disabled: !other,
    onPress: () => onChange(other.month),
  });
  return (
    <Card paper style={styles.card}>
      <Row style={styles.heading}>
        <IconButton
          icon="chevron-left"
          label={t('month.earlier')}
          {...stepTo(months[place + 1])}
        />
        <Text
          role="heading"
          variant="heading"
          align="center"
          style={styles.name}
        >
          {monthName(month)}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('month.later')}
          {...stepTo(months[place - 1])}
        />
      </Row>
      <Row wrap>
        <Total direction="in" amountP={months[place].inP} />
        <Total direction="out" amountP={months[place].outP} />
      </Row>
      <Chart
        months={months.slice(chartStart, chartStart + CHARTED_MONTHS).reverse()}
        month={month}
        onChange={onChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: space.xs, paddingBottom: space.sm },
  heading: { marginHorizontal: -space.md },
  name: { flex: 1 },
  total: { flexGrow: 1, minWidth: '45%' },
  key: { width: 10, height: 10, borderRadius: 3 },
  in: {
    borderWidth: 1,
    borderColor: colors.positive,
    backgroundColor: colors.positiveGround,
  },
  out: { backgroundColor: colors.navy },
  chart: { gap: 0, marginTop: space.xs, marginHorizontal: -space.sm },
  column: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.xs,
    borderRadius: radii.field,
  },
  shown: { backgroundColor: colors.well },
  bars: {
    height: BAR.tallest + space.xs,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 3,
  },
  bar: {
    width: 14,
    borderTopLeftRadius: space.xs,
    borderTopRightRadius: space.xs,
  },
});
