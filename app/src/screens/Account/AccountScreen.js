import { useTranslation } from 'react-i18next';
import { version } from '../../../package.json';
import { useMe, useSignOut } from '../../api/account';
import { useUnreadNotices } from '../../api/notices';
import {
  BandedCard,
  Button,
  Hint,
  ListRow,
  QueryState,
  Screen,
  StatusPill,
  TabHeader,
} from '../../components';
import * as Routes from '../../constants/routes.js';
import { confirm } from '../../utils/alerts';
import { LanguageRow } from './LanguageRow';
import { ProfileCard } from './ProfileCard';
import { Reminders } from './Reminders';
import { useSections } from './useSections';

function SignOutButton() {
  const { t } = useTranslation('account');
  const signOut = useSignOut();

  async function ask() {
    const question = {
      title: t('signOut.title'),
      message: t('signOut.message'),
      confirmLabel: t('signOut.action'),
    };
    if (await confirm(question)) {
      signOut.mutate();
    }
  }

  return (
    <Button
      variant="secondary"
      icon="logout"
      label={t('signOut.action')}
      loading={signOut.isPending}
      onPress={ask}
    />
  );
}

function UnreadPill() {
  const { t } = useTranslation('notices');
  const unread = useUnreadNotices();
  return (
    unread > 0 && <StatusPill tone="caution" label={t('unread', { unread })} />
  );
}

export function AccountScreen({ navigation }) {
  const { t } = useTranslation('account');
  const me = useMe();
  const sections = useSections();

  const header = (
    <TabHeader title={t('common:tabs.Account')}>
      {me.data && (
        <ProfileCard
          user={me.data}
          onEdit={() => navigation.navigate(Routes.Profile)}
        />
      )}
    </TabHeader>
  );

  return (
    <Screen header={header} onRefresh={me.refetch}>
      <QueryState compact query={me} />
      <Reminders />
      {sections.map(section => (
        <BandedCard
          divided
          key={section.name}
          icon={section.icon}
          title={t(`sections.${section.name}`)}
        >
          {section.links.map(({ route, icon }) => (
            <ListRow
              key={route}
              icon={icon}
              title={t(`links.${route}.title`)}
              subtitle={t(`links.${route}.detail`)}
              right={route === Routes.Notices && <UnreadPill />}
              chevron
              onPress={() => navigation.navigate(route)}
            />
          ))}
          {section.hasLanguage && <LanguageRow />}
        </BandedCard>
      ))}
      <SignOutButton />
      <Hint>{t('version', { version })}</Hint>
    </Screen>
  );
}
