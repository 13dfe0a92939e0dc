import {
  isComplaintOpen,
  OMBUDSMAN_AFTER_DAYS,
} from '@potli/rules/complaints.js';
import { addDays, istDay } from '@potli/rules/time.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Card, Disc, ListRow, SectionTitle, Text } from '../../components';
import * as Routes from '../../constants/routes.js';
import { showToast } from '../../utils/alerts';
import { formatShortDate } from '../../utils/dates';

const NPCI_URL = 'https://www.npci.org.in';
const OMBUDSMAN_URL = 'https://cms.rbi.org.in';

const dayAfter = (time, days) => formatShortDate(addDays(istDay(time), days));

export function Escalation({ complaint }) {
  const { t } = useTranslation('complaints');
  const navigation = useNavigation();
  const opening = url => () =>
    Linking.openURL(url).catch(() => showToast(t('legal:noApp')));
  const ways = [
    {
      title: t('further.officer.title'),
      subtitle: isComplaintOpen(complaint)
        ? t('further.officer.later', {
            date: dayAfter(complaint.answerDueOn, 1),
          })
        : t('further.officer.now'),
      onPress: () => navigation.navigate(Routes.About),
    },
    {
      title: t('further.bank.title'),
      subtitle: complaint.ref
        ? t('further.bank.quoteRef')
        : t('further.bank.quoteUpiRef'),
      onPress: opening(NPCI_URL),
    },
    {
      title: t('further.ombudsman.title'),
      subtitle: t('further.ombudsman.when', {
        date: dayAfter(complaint.createdAt, OMBUDSMAN_AFTER_DAYS),
        days: OMBUDSMAN_AFTER_DAYS,
      }),
      onPress: opening(OMBUDSMAN_URL),
    },
  ];
  return (
    <>
      <SectionTitle title={t('further.title')} />
      <Card paper divided>
        {ways.map((way, index) => (
          <ListRow
            key={way.title}
            left={
              <Disc size={32} color="well">
                <Text variant="strong" allowFontScaling={false}>
                  {index + 1}
                </Text>
              </Disc>
            }
            {...way}
          />
        ))}
      </Card>
    </>
  );
}
