import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BandedCard, LinkButton, Text } from '../../components';

const LONG_FROM_CHARACTERS = 400;
const FOLDED_LINES = 6;

export function Description({ text }) {
  const { t } = useTranslation('product');
  const [isOpened, setOpened] = useState(false);
  const isFolded = !isOpened && text.length >= LONG_FROM_CHARACTERS;
  return (
    <BandedCard icon="information-outline" title={t('about')}>
      <Text numberOfLines={isFolded ? FOLDED_LINES : undefined}>{text}</Text>
      {isFolded && (
        <LinkButton
          inline
          label={t('readMore')}
          onPress={() => setOpened(true)}
        />
      )}
    </BandedCard>
  );
}
