import { formatRupees } from '@potli/rules';
import { Text } from './Text';

const PAISE_VARIANTS = {
  strong: 'caption',
  heading: 'caption',
  title: 'label',
  hero: 'heading',
};

/** A prominent amount, with its paise set smaller. */
export function Amount({
  amountP,
  sign = '',
  variant = 'heading',
  color,
  ...text
}) {
  const [whole, paise] = formatRupees(amountP).split('.');
  return (
    <Text variant={variant} color={color} {...text}>
      {sign + whole}
      <Text variant={PAISE_VARIANTS[variant]} weight="medium" color={color}>
        .{paise}
      </Text>
    </Text>
  );
}
