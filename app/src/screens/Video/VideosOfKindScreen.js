import { useTranslation } from 'react-i18next';
import { useVideosOfKind } from '../../api/video';
import { PagedList, Screen } from '../../components';
import { VideoRow } from './VideoRow';

const renderRow = ({ item }) => <VideoRow video={item} />;

export function VideosOfKindScreen({ route }) {
  const { t } = useTranslation('video');
  const { kind } = route.params;
  const videos = useVideosOfKind(kind);
  return (
    <Screen
      title={t(`rows.${kind}`)}
      scroll={false}
      savedAt={videos.dataUpdatedAt}
    >
      <PagedList
        query={videos}
        renderItem={renderRow}
        empty={{
          icon: 'movie-open-outline',
          title: t('empty.title'),
          message: t('empty.message'),
        }}
      />
    </Screen>
  );
}
