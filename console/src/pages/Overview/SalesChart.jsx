import { formatRupees } from '@potli/rules';
import {
  Bar,
  BarChart,
  CartesianGrid,
  Rectangle,
  ResponsiveContainer,
  Tooltip,
  XAxis,
  YAxis,
} from 'recharts';
import { formatDay, formatShortDay } from '../../utils/time.js';

const AXIS = {
  axisLine: false,
  tickLine: false,
  tick: { fill: 'var(--quiet)', fontSize: 12 },
};
const TOOLTIP = {
  border: 'var(--hairline)',
  borderRadius: 'var(--radius-field)',
};

export default function SalesChart({ days }) {
  const today = days.at(-1).day;
  const weekly = days
    .map(({ day }) => day)
    .filter((_, place) => (days.length - 1 - place) % 7 === 0);
  const drawBar = bar => (
    <Rectangle
      {...bar}
      radius={[4, 4, 0, 0]}
      fill={bar.payload.day === today ? 'var(--brass)' : 'var(--navy)'}
    />
  );
  return (
    <ResponsiveContainer height={212}>
      <BarChart
        data={days}
        aria-label="Sales by day"
        barCategoryGap="16%"
        margin={{ top: 12, right: 12 }}
      >
        <CartesianGrid vertical={false} stroke="var(--well)" />
        <XAxis
          {...AXIS}
          dataKey="day"
          ticks={weekly}
          tickFormatter={day => (day === today ? 'Today' : formatShortDay(day))}
        />
        <YAxis
          {...AXIS}
          width="auto"
          tickCount={4}
          allowDecimals={false}
          tickFormatter={formatRupees}
        />
        <Tooltip
          cursor={{ fill: 'var(--tint)' }}
          contentStyle={TOOLTIP}
          separator=": "
          formatter={formatRupees}
          labelFormatter={formatDay}
        />
        <Bar
          dataKey="salesP"
          name="Sales"
          shape={drawBar}
          isAnimationActive={false}
        />
      </BarChart>
    </ResponsiveContainer>
  );
}
