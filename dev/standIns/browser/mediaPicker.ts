import type {
  LibraryPickOptions,
  MediaPicker,
  MediaPickResult,
  PermissionResult,
} from '../../../mobile/src/device';
import { readMediaFile } from './blobMedia';
import { getSimulation } from './simulation';

const ACCEPTED_TYPES: Record<LibraryPickOptions['kind'], string> = {
  image: 'image/*',
  video: 'video/*',
  mixed: 'image/*,video/*',
};

function chooseFiles({ kind, maxCount }: LibraryPickOptions): Promise<File[]> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = ACCEPTED_TYPES[kind];
    input.multiple = maxCount > 1;
    input.hidden = true;
    const resolveSelection = () => {
      resolve(Array.from(input.files ?? []).slice(0, maxCount));
      input.remove();
    };
    input.addEventListener('change', resolveSelection);
    input.addEventListener('cancel', resolveSelection);
    document.body.append(input);
    input.click();
  });
}

async function pickMedia(
  permission: PermissionResult,
  options: LibraryPickOptions,
): Promise<MediaPickResult> {
  if (permission === 'denied') {
    return { status: 'denied' };
  }
  const files = await chooseFiles(options);
  if (files.length === 0) {
    return { status: 'cancelled' };
  }
  try {
    const items = await Promise.all(files.map(readMediaFile));
    return { status: 'picked', items };
  } catch {
    return { status: 'failed' };
  }
}

/** The browser's file chooser stands in for both the library and the camera. */
export const mediaPicker: MediaPicker = {
  pickFromLibrary: options =>
    pickMedia(getSimulation().libraryPermission, options),
  captureWithCamera: kind =>
    pickMedia(getSimulation().cameraPermission, { kind, maxCount: 1 }),
};
