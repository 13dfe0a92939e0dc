import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useBanks } from '../../api/bankLinks';
import { colors } from '../../constants/theme';
import { Card, EmptyState, ListRow, QueryState, SearchField } from '..';

const MOST_SHOWN = 12;

/** UPI has hundreds of banks: the first are listed, and the rest are found by name. */
export function BankList({ busyBank, onChoose }) {
  const { t } = useTranslation('bankAccounts');
  const [typed, setTyped] = useState('');
  const banks = useBanks();
  const shown = banks.data
    ?.filter(({ name }) =>
      name.toLowerCase().includes(typed.trim().toLowerCase()),
    )
    .slice(0, MOST_SHOWN);
  return (
    <QueryState compact query={banks}>
      {all => (
        <>
          {all.length > MOST_SHOWN && (
            <SearchField
              label={t('link.search')}
              value={typed}
              onChangeText={setTyped}
            />
          )}
          <Card divided>
            {shown.map(bank => (
              <ListRow
                key={bank.id}
                icon="bank-outline"
                iconTile
                title={bank.name}
                right={
                  bank.id === busyBank?.id && (
                    <ActivityIndicator
                      aria-label={t('common:loading')}
                      color={colors.navy}
                    />
                  )
                }
                disabled={Boolean(busyBank)}
                onPress={() => onChoose(bank)}
              />
            ))}
            {shown.length === 0 && (
              <EmptyState compact title={t('link.noBank')} />
            )}
          </Card>
        </>
      )}
    </QueryState>
  );
}
