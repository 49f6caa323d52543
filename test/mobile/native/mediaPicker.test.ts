import { mediaPicker } from '../../../mobile/src/native/mediaPicker';
import { nativeModules } from './support/nativeModules';

const { ImagePicker, RNPermissions } = nativeModules;

const photoAsset = {
  uri: 'file:///tmp/photo.heic',
  type: 'image/heic',
  width: 3024,
  height: 4032,
  fileSize: 2_000_000,
};
const videoAsset = {
  uri: 'file:///tmp/clip.mov',
  type: 'video/quicktime',
  width: 720,
  height: 1280,
  fileSize: 9_000_000,
  duration: 12.5,
};

function pickWithResponse(response, maxCount = 6) {
  ImagePicker.launchImageLibrary.mockImplementation((_options, callback) =>
    callback(response),
  );
  return mediaPicker.pickFromLibrary({ kind: 'mixed', maxCount });
}

test('a picked photo is returned with its dimensions and size', async () => {
  expect(await pickWithResponse({ assets: [photoAsset] })).toEqual({
    status: 'picked',
    items: [
      {
        kind: 'image',
        uri: photoAsset.uri,
        mimeType: 'image/heic',
        width: 3024,
        height: 4032,
        sizeBytes: 2_000_000,
      },
    ],
  });
});

test('a picked video is returned with its duration in seconds', async () => {
  expect(await pickWithResponse({ assets: [videoAsset] })).toMatchObject({
    items: [{ kind: 'video', durationSec: 12.5 }],
  });
});

test('the library opens without a permission request', async () => {
  await pickWithResponse({ assets: [photoAsset] });

  expect(RNPermissions.request).not.toHaveBeenCalled();
});

test('items beyond maxCount are dropped', async () => {
  const { items } = await pickWithResponse(
    { assets: [photoAsset, photoAsset, photoAsset] },
    2,
  );

  expect(items).toHaveLength(2);
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'camera_unavailable' }, 'camera_unavailable'],
  [{ errorCode: 'others' }, 'failed'],
])('the response %j is reported as %s', async (response, status) => {
  expect(await pickWithResponse(response)).toEqual({ status });
});

test.each([0, -1])(
  'a corrupt photo of width %i is reported as failed',
  async size => {
    const corruptAsset = { ...photoAsset, width: size, height: size };

    expect(await pickWithResponse({ assets: [corruptAsset] })).toEqual({
      status: 'failed',
    });
  },
);

test('the camera does not open without its permission', async () => {
  RNPermissions.request.mockResolvedValue('blocked');

  expect(await mediaPicker.captureWithCamera('image')).toEqual({
    status: 'denied',
  });
  expect(ImagePicker.launchCamera).not.toHaveBeenCalled();
});

test('a recording is limited to 60 seconds', async () => {
  await mediaPicker.captureWithCamera('video');

  const [options] = ImagePicker.launchCamera.mock.lastCall;
  expect(options).toMatchObject({ mediaType: 'video', durationLimit: 60 });
});
