import { imageResizer } from '../../../mobile/src/native/imageResizer';
import { CONTAINER_DIRECTORY, phoneFiles } from './support/fileSystemModule';
import { createNativeError, nativeModules } from './support/nativeModules';

const { createResizedImage } = nativeModules.ImageResizer;
const smallPhoto = {
  kind: 'image',
  uri: 'file:///tmp/photo.heic',
  mimeType: 'image/heic',
  width: 800,
  height: 600,
};

test('a photo that needs no resizing is still re-encoded without metadata', async () => {
  await imageResizer.resizeToJpeg(smallPhoto);

  const [
    uri,
    maxWidth,
    maxHeight,
    format,
    ,
    mode,
    onlyScaleDown,
    ,
    ,
    keepMeta,
  ] = createResizedImage.mock.lastCall;
  expect({
    uri,
    maxWidth,
    maxHeight,
    format,
    mode,
    onlyScaleDown,
    keepMeta,
  }).toEqual({
    uri: smallPhoto.uri,
    maxWidth: 2048,
    maxHeight: 2048,
    format: 'JPEG',
    mode: 'contain',
    onlyScaleDown: true,
    keepMeta: false,
  });
});

test('the result describes the JPEG instead of the original', async () => {
  createResizedImage.mockResolvedValue({
    uri: 'file:///upright.jpg',
    width: 600,
    height: 800,
    size: 90_000,
  });

  expect(await imageResizer.resizeToJpeg(smallPhoto)).toEqual({
    kind: 'image',
    uri: 'file:///upright.jpg',
    mimeType: 'image/jpeg',
    width: 600,
    height: 800,
    sizeBytes: 90_000,
  });
});

test('a photo that cannot be decoded is rejected', async () => {
  createResizedImage.mockRejectedValue(
    createNativeError('0', 'Error decoding image data'),
  );

  await expect(imageResizer.resizeToJpeg(smallPhoto)).rejects.toThrow(
    'Error decoding image data',
  );
});

test.each([
  `${CONTAINER_DIRECTORY}/Caches/picked.jpg`,
  `${CONTAINER_DIRECTORY}/tmp/picked.jpg`,
  `/private${CONTAINER_DIRECTORY}/tmp/selfie.jpg`,
])('the temporary original %s is deleted', async filePath => {
  phoneFiles.set(filePath, 'photo with GPS tags');

  await imageResizer.resizeToJpeg({ ...smallPhoto, uri: `file://${filePath}` });

  expect(phoneFiles.has(filePath)).toBe(false);
});

test("an original in the member's own library is kept", async () => {
  const filePath = '/storage/DCIM/photo.jpg';
  phoneFiles.set(filePath, 'photo');

  await imageResizer.resizeToJpeg({ ...smallPhoto, uri: `file://${filePath}` });

  expect(phoneFiles.has(filePath)).toBe(true);
});
