import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { colors } from '../../constants/theme';
import { Card, EmptyState, ListRow, SearchField } from '..';

const MOST_SHOWN = 12;

/** There are hundreds of banks: the first are listed, and the rest are found by name. One may be marked `isDown`. */
export function BankList({ banks, busyBank, onChoose }) {
  const { t } = useTranslation('bankAccounts');
  const [typed, setTyped] = useState('');
  const shown = banks
    .filter(({ name }) =>
      name.toLowerCase().includes(typed.trim().toLowerCase()),
    )
    .slice(0, MOST_SHOWN);
  return (
    <>
      {banks.length > MOST_SHOWN && (
        <SearchField
          label={t('link.search')}
          value={typed}
          onChangeText={setTyped}
        />
      )}
      <Card paper divided>
        {shown.map(bank => (
          <ListRow
            key={bank.id}
            icon="bank-outline"
            title={bank.name}
            right={
              bank.id === busyBank?.id && (
                <ActivityIndicator
                  aria-label={t('common:loading')}
                  color={colors.navy}
                />
              )
            }
            disabled={Boolean(busyBank || bank.isDown)}
            reason={bank.isDown && t('payment:errors.isDown')}
            onPress={() => onChoose(bank)}
          />
        ))}
        {shown.length === 0 && <EmptyState compact title={t('link.noBank')} />}
      </Card>
    </>
  );
}
