import type { Message } from '@homefolk/contract';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MediaTile, useMediaViewer } from '../../components/media';
import { EmptyState, Header, PagedList, Screen } from '../../components/ui';
import type { ScreenProps } from '../../navigation';
import { getMessageId, useSharedMedia } from '../../queries/chat/messages';
import { radii, spacing } from '../../theme';

export function SharedMediaScreen({ route }: ScreenProps<'SharedMedia'>) {
  const { t } = useTranslation('chat');
  const openViewer = useMediaViewer();
  const messages = useSharedMedia(route.params.channelId);
  const loadedMedia =
    messages.data?.items.flatMap(({ mediaRef }) => mediaRef ?? []) ?? [];

  function renderTile({ mediaRef }: Message) {
    return (
      mediaRef && (
        <MediaTile
          media={mediaRef}
          size="thumbnail"
          aspectRatio={1}
          style={styles.tile}
          onPress={() => openViewer(loadedMedia, loadedMedia.indexOf(mediaRef))}
        />
      )
    );
  }

  return (
    <Screen header={<Header title={t('media.title')} />}>
      <PagedList
        query={messages}
        getKey={getMessageId}
        renderItem={renderTile}
        columnCount={3}
        gap={spacing.xs}
        empty={
          <EmptyState
            icon={Images}
            title={t('media.empty.title')}
            message={t('media.empty.message')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radii.tile },
});
