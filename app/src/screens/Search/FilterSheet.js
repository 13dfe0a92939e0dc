import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSearchCounts } from '../../api/search';
import {
  Button,
  Card,
  ListRow,
  QueryState,
  Row,
  Sheet,
  Text,
} from '../../components';
import { formatCount } from '../../utils/counts';
import { FILTER_OPTIONS } from './filterOptions';
import { CLEARED, countChosen } from './filters';
import { PriceRange } from './PriceRange';

function Options({
  name,
  counted: { facets, totalIsEstimate },
  draft,
  onChange,
}) {
  const { t } = useTranslation('search');
  const row = ({ count, changes, ...option }) => {
    const total = formatCount(count, totalIsEstimate);
    return (
      <ListRow
        key={option.title}
        {...option}
        spokenLabel={`${option.title}, ${t('summary.products', { count, total })}`}
        right={<Text color="quiet">{total}</Text>}
        onPress={() => onChange(changes)}
      />
    );
  };
  return FILTER_OPTIONS[name](t, facets, draft)
    .filter(group => group.length > 0)
    .map((group, at) => (
      <Card key={at} paper divided>
        {group.map(row)}
      </Card>
    ));
}

/** Choices are tried out in a draft, whose number of results is on the button that applies it. */
export function FilterSheet({ name, search, onChoose, onClose }) {
  const { t } = useTranslation('search');
  const [draft, setDraft] = useState(search);
  const change = changes => setDraft({ ...draft, ...changes });
  // A category is narrowed from within. The others are counted as if their own choice were not made.
  const offered = useSearchCounts(
    name === 'category' ? search : { ...search, ...CLEARED[name] },
  );
  const outcome = useSearchCounts(draft).data;

  const footer = (
    <Row>
      {countChosen(draft, CLEARED[name]) > 0 && (
        <Button
          variant="secondary"
          label={t('common:clear')}
          onPress={() => change(CLEARED[name])}
        />
      )}
      <Button
        label={
          outcome
            ? t('show', {
                count: outcome.total,
                total: formatCount(outcome.total, outcome.totalIsEstimate),
              })
            : t('common:done')
        }
        onPress={() => onChoose(draft)}
        style={styles.apply}
      />
    </Row>
  );
  return (
    <Sheet
      visible
      title={t(`filter.${name}`)}
      footer={footer}
      onClose={onClose}
    >
      {name === 'price' && <PriceRange draft={draft} onChange={change} />}
      <QueryState query={offered} compact>
        {counted => (
          <Options
            name={name}
            counted={counted}
            draft={draft}
            onChange={change}
          />
        )}
      </QueryState>
    </Sheet>
  );
}

const styles = StyleSheet.create({ apply: { flex: 1 } });
