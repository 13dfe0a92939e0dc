import { MAX_REVIEW_LENGTH } from '@potli/rules/ratings.js';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRate, useRatings } from '../../api/ratings';
import { useProduct } from '../../api/storefront';
import {
  Button,
  Card,
  EmptyState,
  FormField,
  ListRow,
  Notice,
  QueryState,
  Screen,
} from '../../components';
import { ProductPicture } from '../../components/ProductPicture';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useParsedForm } from '../../hooks/useParsedForm';
import { showToast } from '../../utils/alerts';
import { Review } from './Review';
import { StarPicker } from './StarPicker';

function WhyNot({ mine }) {
  const { t } = useTranslation('product');
  return mine ? (
    <>
      <Notice
        tone="positive"
        icon="check-circle-outline"
        title={t('rate.done')}
      />
      <Card paper divided>
        <Review isMine rating={mine} />
      </Card>
    </>
  ) : (
    <EmptyState
      icon="package-variant-closed"
      title={t('rate.notYet')}
      message={t('ratings.buyersOnly')}
    />
  );
}

export function RateScreen({ navigation, route }) {
  const { t } = useTranslation('product');
  const { productId } = route.params;
  const product = useProduct(productId).data;
  const ratings = useRatings(productId);
  const rate = useRate(productId);
  const form = useParsedForm({}, { stars: 0, text: '' });
  const stars = useController({ control: form.control, name: 'stars' }).field;
  const canRate = Boolean(ratings.data?.canRate);
  const allowLeaving = useLeaveGuard(form.formState.isDirty && canRate);

  const send = form.submit(async rating => {
    await rate.mutateAsync(rating);
    showToast(t('rate.thanks'));
    allowLeaving();
    navigation.goBack();
  });

  const footer = canRate && (
    <Button
      needsNetwork
      label={t('rate.send')}
      disabled={!stars.value}
      loading={rate.isPending}
      onPress={send}
    />
  );
  return (
    <Screen title={t('rate.title')} footer={footer}>
      {product && (
        <Card>
          <ListRow
            left={<ProductPicture image={product.images[0]} size={56} />}
            title={product.title}
            subtitle={product.brand}
            numberOfLines={2}
            style={styles.product}
          />
        </Card>
      )}
      <QueryState query={ratings}>
        {({ mine }) =>
          canRate ? (
            <>
              <StarPicker stars={stars.value} onChange={stars.onChange} />
              <FormField
                multiline
                form={form}
                name="text"
                label={t('rate.review')}
                hint={t('rate.hint')}
                maxLength={MAX_REVIEW_LENGTH}
              />
            </>
          ) : (
            <WhyNot mine={mine} />
          )
        }
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  product: { paddingVertical: 0 },
});
