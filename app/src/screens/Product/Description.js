import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, LinkButton, SectionTitle, Text } from '../../components';

const LONG_FROM_CHARACTERS = 400;
const FOLDED_LINES = 6;

export function Description({ text }) {
  const { t } = useTranslation('product');
  const [isOpened, setOpened] = useState(false);
  const isFolded = !isOpened && text.length >= LONG_FROM_CHARACTERS;
  return (
    <>
      <SectionTitle title={t('about')} />
      <Card paper>
        <Text numberOfLines={isFolded ? FOLDED_LINES : undefined}>{text}</Text>
        {isFolded && (
          <LinkButton
            inline
            label={t('readMore')}
            onPress={() => setOpened(true)}
          />
        )}
      </Card>
    </>
  );
}
