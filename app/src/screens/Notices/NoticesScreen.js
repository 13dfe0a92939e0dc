import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useMarkNoticesRead, useNotices } from '../../api/notices';
import { Card, ListRow, PagedList, Screen, StatusPill } from '../../components';
import { formatMoment } from '../../utils/moment';
import { openSubject, subjectOf } from './subjects';

function NoticeCard({ notice: { title, text, about, isRead, createdAt } }) {
  const { t } = useTranslation('notices');
  const subject = subjectOf(about);
  return (
    <Card divided paper={!isRead}>
      <ListRow
        icon={subject?.icon ?? 'bell-outline'}
        title={title}
        subtitle={`${text}\n${formatMoment(createdAt)}`}
        onPress={subject && (() => openSubject(about))}
        right={!isRead && <StatusPill tone="caution" label={t('new')} />}
      />
    </Card>
  );
}

const renderNotice = ({ item }) => <NoticeCard notice={item} />;

export function NoticesScreen() {
  const { t } = useTranslation('notices');
  const notices = useNotices();
  const { mutate: markRead } = useMarkNoticesRead();
  const isFocused = useIsFocused();
  const newestUnreadId = notices.data?.find(({ isRead }) => !isRead)?.id;
  useEffect(() => {
    if (isFocused && newestUnreadId) {
      markRead(newestUnreadId);
    }
  }, [isFocused, newestUnreadId, markRead]);

  return (
    <Screen title={t('title')} scroll={false} savedAt={notices.dataUpdatedAt}>
      <PagedList
        query={notices}
        renderItem={renderNotice}
        empty={{
          icon: 'bell-outline',
          title: t('empty.title'),
          message: t('empty.message'),
        }}
      />
    </Screen>
  );
}
