import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, Sheet } from '../../components';
import { LANGUAGES } from '../../i18n';
import { chooseLanguage } from '../../stores/language';

export function LanguageRow() {
  const { t, i18n } = useTranslation('account');
  const [isChoosing, setChoosing] = useState(false);

  function choose(language) {
    setChoosing(false);
    chooseLanguage(language);
  }

  return (
    <>
      <ListRow
        icon="translate"
        title={t('language')}
        subtitle={LANGUAGES[i18n.language]}
        onPress={() => setChoosing(true)}
      />
      <Sheet
        visible={isChoosing}
        title={t('language')}
        onClose={() => setChoosing(false)}
      >
        <Card divided role="radiogroup">
          {Object.entries(LANGUAGES).map(([language, name]) => (
            <ListRow
              key={language}
              title={name}
              control="radio"
              checked={language === i18n.language}
              onPress={() => choose(language)}
            />
          ))}
        </Card>
      </Sheet>
    </>
  );
}
