import { formatRupees } from '@potli/rules';
import { amountInWords } from '@potli/rules/amountInWords.js';
import { groupAsTyped, typedAmountP } from '@potli/rules/typedAmount.js';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, TextInput, View } from 'react-native';
import { colors, sizes, space, type } from '../../constants/theme';
import { FieldError, Row, Text } from '..';

const MAX_LENGTH = 20;
const LONG_AMOUNT = '1,00,000.00'.length;

/** The large `amountP` field of a `useParsedForm`, with the amount in words beneath it. */
export function AmountField({ form, hint, locked }) {
  const { t, i18n } = useTranslation('payment');
  const { field, fieldState } = useController({
    control: form.control,
    name: 'amountP',
  });
  const amountP = typedAmountP(field.value);
  const text = locked ? formatRupees(amountP).replace('₹', '') : field.value;
  const variant = text.length > LONG_AMOUNT ? 'title' : 'amount';
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => form.setFocus('amountP')}
      style={styles.block}
    >
      <Row style={styles.line}>
        <Text aria-hidden variant={variant} allowFontScaling={false}>
          ₹
        </Text>
        <View style={styles.box}>
          {/* An input does not grow with its text, so an unseen copy gives it its width. */}
          <Text
            aria-hidden
            variant={variant}
            allowFontScaling={false}
            style={styles.copy}
          >
            {text || '0'}
          </Text>
          <TextInput
            ref={field.ref}
            aria-label={t('amount')}
            aria-invalid={fieldState.invalid}
            value={text}
            onChangeText={typed => field.onChange(groupAsTyped(text, typed))}
            readOnly={locked}
            autoFocus={!field.value}
            inputMode="decimal"
            maxLength={MAX_LENGTH}
            placeholder="0"
            placeholderTextColor={colors.quiet}
            cursorColor={colors.navy}
            allowFontScaling={false}
            style={[styles.input, { fontSize: type[variant].fontSize }]}
          />
        </View>
      </Row>
      {amountP > 0 && (
        <Text variant="label" align="center">
          {amountInWords(amountP, i18n.language)}
        </Text>
      )}
      {fieldState.error ? (
        <FieldError align="center">{fieldState.error.message}</FieldError>
      ) : (
        <Text variant="caption" color="quiet" align="center">
          {hint}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  block: { alignItems: 'center', gap: space.xs, paddingVertical: space.md },
  line: { gap: 0, paddingLeft: space.md },
  box: { minWidth: sizes.touch, minHeight: sizes.touch },
  copy: { paddingRight: space.md, opacity: 0 },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    padding: 0,
    includeFontPadding: false,
    fontFamily: type.amount.fontFamily,
    color: colors.navy,
  },
});
