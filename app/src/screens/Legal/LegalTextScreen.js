import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLegalText } from '../../api/legal';
import { Card, QueryState, Screen, Text } from '../../components';
import { space } from '../../constants/theme';

const Block = ({ text, isHeading }) =>
  isHeading ? (
    <Text role="heading" variant="heading" style={styles.heading}>
      {text}
    </Text>
  ) : (
    <Text selectable>{text}</Text>
  );

export function LegalTextScreen({ route }) {
  const { t, i18n } = useTranslation('legal');
  const { name } = route.params;
  const empty = {
    icon: 'file-document-outline',
    title: t('notPublished.title'),
    message: t('notPublished.message'),
  };
  return (
    <Screen title={t(`titles.${name}`)}>
      <QueryState query={useLegalText(name, i18n.language)} empty={empty}>
        {blocks => (
          <Card paper style={styles.text}>
            {blocks.map((block, index) => (
              <Block key={index} {...block} />
            ))}
          </Card>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  text: { gap: space.sm },
  heading: { marginTop: space.sm },
});
