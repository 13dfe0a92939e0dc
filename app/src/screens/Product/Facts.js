import { DECLARATIONS } from '@potli/rules/products.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, ListRow, Row, SectionTitle, Text } from '../../components';
import * as Routes from '../../constants/routes.js';
import { space } from '../../constants/theme';
import { attributeName, attributeValue } from '../../utils/attributes';
import { Description } from './Description';

const FIRST_SPECIFICATIONS = 7;

function FactTable({ title, facts, shownAtFirst = facts.length }) {
  const { t } = useTranslation('product');
  const [isOpened, setOpened] = useState(false);
  const shown = isOpened ? facts : facts.slice(0, shownAtFirst);
  const seeAll = shown.length < facts.length && {
    label: t('seeAllFacts', { total: facts.length }),
    onPress: () => setOpened(true),
  };
  return (
    facts.length > 0 && (
      <>
        <SectionTitle title={title} action={seeAll} />
        <Card paper divided>
          {shown.map(([name, value]) => (
            <Row key={name} accessible gap="md" style={styles.fact}>
              <Text color="quiet" style={styles.name}>
                {name}
              </Text>
              <Text selectable variant="label" style={styles.value}>
                {value}
              </Text>
            </Row>
          ))}
        </Card>
      </>
    )
  );
}

/** What the product is: its specifications, its description, and what the law has a listing declare. */
export function Facts({ product, unchosenSize }) {
  const { t } = useTranslation('product');
  const navigation = useNavigation();
  const { brand, description, attributes = {}, declarations = {} } = product;
  return (
    <>
      <FactTable
        title={t('specifications')}
        shownAtFirst={FIRST_SPECIFICATIONS}
        facts={Object.entries(attributes)
          .filter(([name]) => name !== unchosenSize)
          .map(([name, value]) => [attributeName(name), attributeValue(value)])}
      />
      {Boolean(description) && <Description text={description} />}
      <FactTable
        title={t('makerAndOrigin')}
        facts={Object.keys(DECLARATIONS)
          .filter(name => declarations[name])
          .map(name => [t(`declarations.${name}`), declarations[name]])}
      />
      {brand !== '' && (
        <Card paper divided>
          <ListRow
            icon="tag-outline"
            title={t('moreFrom', { brand })}
            onPress={() => navigation.push(Routes.Search, { brand: [brand] })}
          />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fact: { alignItems: 'flex-start', paddingVertical: space.sm },
  name: { flex: 3, minWidth: 0 },
  value: { flex: 5, minWidth: 0 },
});
