import { fileURLToPath } from 'node:url';
import { fileStore } from '../../../mobile/src/native/fileStore';
import { CONTAINER_DIRECTORY, phoneFiles } from './support/fileSystemModule';
import { createNativeError, nativeModules } from './support/nativeModules';

const { ReactNativeFs, RNDocumentPicker } = nativeModules;

function createPickedVideo(fileName = 'clip.mov') {
  const filePath = `${CONTAINER_DIRECTORY}/tmp/${fileName}`;
  phoneFiles.set(filePath, 'video bytes');
  return {
    kind: 'video',
    uri: encodeURI(`file://${filePath}`),
    mimeType: 'video/quicktime',
  };
}

describe('media files', () => {
  test('a persisted file outlives the temporary file', async () => {
    const pickedVideo = createPickedVideo();

    const { uri } = await fileStore.persistMedia(pickedVideo);
    await fileStore.removeMedia(pickedVideo);

    expect([...phoneFiles]).toEqual([[fileURLToPath(uri), 'video bytes']]);
  });

  test('a persisted file keeps its extension', async () => {
    const { uri } = await fileStore.persistMedia(createPickedVideo());

    expect(uri).toMatch(/\.mov$/);
  });

  test('a file name with spaces and Arabic letters is copied', async () => {
    const { uri } = await fileStore.persistMedia(
      createPickedVideo('عيد سعيد.mov'),
    );

    expect(phoneFiles.get(fileURLToPath(uri))).toBe('video bytes');
  });

  test('persistMedia rejects when the storage is full', async () => {
    ReactNativeFs.copyFile.mockRejectedValue(createNativeError('ENOSPC'));

    await expect(fileStore.persistMedia(createPickedVideo())).rejects.toThrow(
      'ENOSPC',
    );
  });

  test('a file queued before an app update uploads from the new container', async () => {
    const video = await fileStore.persistMedia(createPickedVideo());
    const staleUri = video.uri.replace(
      CONTAINER_DIRECTORY,
      '/containers/previous',
    );

    const body = await fileStore.createUploadBody({ ...video, uri: staleUri });

    expect(body.getParts()).toMatchObject([
      { fieldName: 'file', uri: video.uri, type: 'video/quicktime' },
    ]);
  });

  test('resolveUri leaves a server address unchanged', () => {
    const url = 'https://homefolk.test/pending-media/photo.jpg';

    expect(fileStore.resolveUri(url)).toBe(url);
  });

  test('createUploadBody rejects when the file is missing', async () => {
    const video = createPickedVideo();
    phoneFiles.clear();

    await expect(fileStore.createUploadBody(video)).rejects.toThrow(
      'does not exist',
    );
  });

  test('removing a missing file succeeds', async () => {
    const video = createPickedVideo();
    phoneFiles.clear();

    await expect(fileStore.removeMedia(video)).resolves.toBeUndefined();
  });

  test('clearAll deletes persisted, temporary and cached files', async () => {
    await fileStore.persistMedia(createPickedVideo());
    phoneFiles.set(`${CONTAINER_DIRECTORY}/Caches/selfie.jpg`, 'selfie bytes');

    await fileStore.clearAll();

    expect([...phoneFiles]).toEqual([]);
  });

  test('clearAll continues past an entry that the system protects', async () => {
    const protectedPath = `${CONTAINER_DIRECTORY}/Caches/Snapshots`;
    phoneFiles.set(protectedPath, '');
    createPickedVideo();
    ReactNativeFs.unlink.mockRejectedValueOnce(createNativeError('EPERM'));

    await fileStore.clearAll();

    expect([...phoneFiles.keys()]).toEqual([protectedPath]);
  });
});

describe('exportFile', () => {
  const file = {
    fileName: 'homefolk.json',
    mimeType: 'application/json',
    contents: '{"firstName":"ليلى"}',
  };

  test('the system dialog receives the contents as UTF-8', async () => {
    let savedContents;
    RNDocumentPicker.writeDocuments.mockImplementation(
      async ({ sourceUris }) => {
        savedContents = phoneFiles.get(fileURLToPath(sourceUris[0]));
        return [{ error: null }];
      },
    );

    expect(await fileStore.exportFile(file)).toBe('saved');
    expect(savedContents).toBe(file.contents);
  });

  test('cancelling leaves no copy on the phone', async () => {
    RNDocumentPicker.writeDocuments.mockRejectedValue(
      createNativeError('OPERATION_CANCELED'),
    );

    expect(await fileStore.exportFile(file)).toBe('cancelled');
    expect([...phoneFiles]).toEqual([]);
  });

  test('a write error in the result is rejected', async () => {
    RNDocumentPicker.writeDocuments.mockResolvedValue([
      { error: 'No space left' },
    ]);

    await expect(fileStore.exportFile(file)).rejects.toThrow('No space left');
  });
});
