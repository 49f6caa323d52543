import Bookmark from 'lucide-react-native/icons/bookmark';
import { useTranslation } from 'react-i18next';
import { PostList } from '../../components/feed/post/PostList';
import { EmptyState, Header, Screen } from '../../components/ui';
import { useSavedPosts } from '../../queries/feed/useSavedPosts';

export function SavedPostsScreen() {
  const { t } = useTranslation('feed');
  const savedPosts = useSavedPosts();

  return (
    <Screen header={<Header title={t('saved.title')} />}>
      <PostList
        query={savedPosts}
        empty={
          <EmptyState
            icon={Bookmark}
            title={t('saved.emptyTitle')}
            message={t('saved.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
