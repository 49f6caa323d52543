import {
  MAX_UPLOAD_BYTES,
  type MediaKind,
} from '@homefolk/contract/rules/media';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import {
  useDevice,
  type LibraryPickOptions,
  type LocalMedia,
} from '../../device';
import { useSheets, useToast } from '../ui';
import { prepareMedia, type MediaRejection } from './prepareMedia';
import { usePermissionExplanation } from './usePermissionExplanation';

/** The library, or the camera for one kind of media. */
type PickerSource = 'library' | MediaKind;

const SOURCE_ICONS = { library: Images, image: Camera, video: Video };
const BYTES_PER_MEGABYTE = 1_000_000;

/**
 * Returns a function that asks for the camera or the library, and resolves to files that are ready
 * to upload. It tells the member about any failure itself, and never rejects.
 */
export function useMediaPicker() {
  const { t } = useTranslation(['media', 'errors']);
  const { mediaPicker, imageResizer } = useDevice();
  const { showActions } = useSheets();
  const { showToast } = useToast();
  const explainPermission = usePermissionExplanation();

  function showFailure(failure: MediaRejection | 'camera_unavailable') {
    const messages = {
      camera_unavailable: t('picker.cameraUnavailable'),
      unreadable: t('errors:invalid_media'),
      video_too_long: t('errors:video_too_long'),
      video_too_large: t('picker.videoTooLarge', {
        megabytes: MAX_UPLOAD_BYTES.video / BYTES_PER_MEGABYTE,
      }),
    };
    showToast(messages[failure], { kind: 'error' });
  }

  async function chooseSource(
    kind: LibraryPickOptions['kind'],
  ): Promise<PickerSource | undefined> {
    const sources: PickerSource[] =
      kind === 'mixed' ? ['library', 'image', 'video'] : ['library', kind];
    let chosenSource: PickerSource | undefined;
    await showActions({
      title: t(`picker.title.${kind}`),
      actions: sources.map(source => ({
        label: t(`picker.source.${source}`),
        icon: SOURCE_ICONS[source],
        onPress: () => {
          chosenSource = source;
        },
      })),
    });
    return chosenSource;
  }

  return async function pickMedia(
    options: LibraryPickOptions,
  ): Promise<LocalMedia[]> {
    const source = await chooseSource(options.kind);
    if (!source) {
      return [];
    }
    const result = await (source === 'library'
      ? mediaPicker.pickFromLibrary(options)
      : mediaPicker.captureWithCamera(source));

    if (result.status === 'picked') {
      // Older Android pickers ignore the selection limit.
      const { items, rejection } = await prepareMedia(
        result.items.slice(0, options.maxCount),
        imageResizer,
      );
      if (rejection) {
        showFailure(rejection);
      }
      return items;
    }
    if (result.status === 'denied') {
      await explainPermission(source === 'library' ? 'library' : 'camera');
    } else if (result.status !== 'cancelled') {
      showFailure(result.status === 'failed' ? 'unreadable' : result.status);
    }
    return [];
  };
}
