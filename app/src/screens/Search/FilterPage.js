import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSearchCounts } from '../../api/search';
import { useCategoryName } from '../../api/storefront';
import {
  Button,
  ErrorNotice,
  Header,
  IconButton,
  LinkButton,
  QueryState,
  Row,
  Screen,
  Text,
} from '../../components';
import { space } from '../../constants/theme';
import { useBackButton } from '../../hooks/useBackButton';
import { formatCount } from '../../utils/counts';
import { FilterPane } from './FilterPane';
import { FilterRail } from './FilterRail';
import { ALL_CLEARED, countOf } from './filters';
import { attributesIn, chosenIn, filterSections } from './filterSections';

function ApplyBar({ chosen, outcome, onPress }) {
  const { t } = useTranslation('search');
  const count = outcome && countOf(outcome);
  return (
    <Row gap="md">
      {chosen.length > 0 && (
        <View style={styles.chosen}>
          <Text variant="caption" color="quiet">
            {t('filters.chosen', { chosen: chosen.length })}
          </Text>
          <Text variant="label" numberOfLines={1}>
            {chosen.join(', ')}
          </Text>
        </View>
      )}
      <Button
        label={
          outcome
            ? t('show', { count, total: formatCount(count) })
            : t('filters.apply')
        }
        onPress={onPress}
        style={styles.fill}
      />
    </Row>
  );
}

/** Covers the results. Choices are tried out in a draft, whose count is on the button that applies it. */
export function FilterPage({ search, scope, openAt, onApply, onClose }) {
  const { t } = useTranslation('search');
  const [draft, setDraft] = useState(search);
  const [openKey, setOpenKey] = useState(openAt);
  const change = changes => setDraft(before => ({ ...before, ...changes }));
  const opening = useSearchCounts(search);
  const outcome = useSearchCounts(draft);
  const categoryName = useCategoryName(search.grocery);
  useBackButton(onClose, useIsFocused());

  const sections = opening.data
    ? filterSections(t, {
        facets: (outcome.data ?? opening.data).facets,
        keptAttributes: attributesIn(opening.data.facets),
        search: draft,
        scope,
        categoryName,
      })
    : [];
  const open = sections.find(({ key }) => key === openKey) ?? sections[0];
  const chosen = chosenIn(sections);

  const header = (
    <Header
      title={t('filters.title')}
      left={
        <View style={styles.side}>
          <IconButton
            icon="close"
            variant="paper"
            label={t('common:close')}
            onPress={onClose}
          />
        </View>
      }
      right={
        <LinkButton
          color="brass"
          label={t('filters.clear')}
          onPress={() => change({ ...ALL_CLEARED, ...scope })}
          style={styles.side}
        />
      }
    />
  );
  return (
    <View style={StyleSheet.absoluteFill}>
      <Screen
        scroll={false}
        ground="paper"
        header={header}
        footer={
          <ApplyBar
            chosen={chosen}
            outcome={outcome.isPlaceholderData ? undefined : outcome.data}
            onPress={() => onApply(draft)}
          />
        }
      >
        <QueryState query={opening} skeletonStyle={styles.inset}>
          {() => (
            <>
              <ErrorNotice
                error={outcome.error}
                onRetry={outcome.refetch}
                style={styles.inset}
              />
              <View style={styles.panes}>
                <FilterRail
                  sections={sections}
                  open={open.key}
                  onOpen={setOpenKey}
                />
                <FilterPane
                  key={open.key}
                  section={open}
                  draft={draft}
                  onChange={change}
                />
              </View>
            </>
          )}
        </QueryState>
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  side: { minWidth: 76, flexDirection: 'row' },
  chosen: { width: '30%' },
  inset: { margin: space.md },
  panes: { flex: 1, flexDirection: 'row' },
});
