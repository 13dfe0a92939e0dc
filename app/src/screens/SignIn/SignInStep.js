import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  BackButton,
  LinkButton,
  Logo,
  Row,
  Screen,
  TabHeader,
  Text,
} from '../../components';
import { sizes, space } from '../../constants/theme';
import { LANGUAGES } from '../../i18n';
import { chooseLanguageToSignIn } from '../../stores/language';

// On a shorter phone, the full masthead and the keyboard would leave no room for the form.
const TALL_PHONE = 760;

function Masthead({ back }) {
  const { t, i18n } = useTranslation('signIn');
  const isTall = useWindowDimensions().height >= TALL_PHONE;
  const other = i18n.language === 'en' ? 'hi' : 'en';
  return (
    <TabHeader
      left={<Row>{back && <BackButton />}</Row>}
      right={
        <LinkButton
          color="brass"
          label={LANGUAGES[other]}
          onPress={() => chooseLanguageToSignIn(other)}
          style={styles.language}
        />
      }
    >
      <View
        style={[styles.brand, isTall ? styles.tallBrand : styles.shortBrand]}
      >
        <Logo size={isTall ? 68 : 36} />
        <Text variant="hero" color="brass">
          {t('brand')}
        </Text>
        {isTall && <Text color="dim">{t('tagline')}</Text>}
      </View>
    </TabHeader>
  );
}

export function SignInStep({ title, intro, back, children }) {
  return (
    <Screen
      header={<Masthead back={back} />}
      offlineBanner={false}
      contentStyle={styles.content}
    >
      <View style={styles.heading}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {typeof intro === 'string' ? (
          <Text color="quiet" align="center">
            {intro}
          </Text>
        ) : (
          intro
        )}
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  language: { paddingHorizontal: space.xs },
  brand: { alignSelf: 'center', alignItems: 'center' },
  tallBrand: { marginTop: -sizes.touch + space.sm, marginBottom: space.lg },
  shortBrand: {
    flexDirection: 'row',
    gap: space.xs,
    marginTop: -sizes.touch - space.xs,
  },
  content: { gap: space.lg, paddingTop: space.xl },
  heading: { alignItems: 'center', marginBottom: space.sm },
});
