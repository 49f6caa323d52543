import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { createRef } from 'react';
import MapView from 'react-native-maps';
import { faceDetector } from '../../../mobile/src/native/faceDetector';
import { CityMap, Viewfinder } from '../../../mobile/src/native/lazyViews';
import { VideoPlayer } from '../../../mobile/src/native/VideoPlayer';
import { createNativeError, nativeModules } from './support/nativeModules';

function findByType(type) {
  return waitFor(() => screen.UNSAFE_getByType(type));
}

describe('selfie camera', () => {
  const { FaceDetection, ImageResizer, VisionCameraPhotoOutput } =
    nativeModules;

  async function renderViewfinder() {
    const props = { ref: createRef(), onReady: jest.fn(), onError: jest.fn() };
    render(<Viewfinder {...props} />);
    return { ...props, camera: await findByType('Camera') };
  }

  test('it is ready once the front camera starts', async () => {
    const { camera, onReady } = await renderViewfinder();

    fireEvent(camera, 'started');

    expect(camera.props.device).toBe('front');
    expect(onReady).toHaveBeenCalled();
  });

  test('a camera failure is reported', async () => {
    const { camera, onError } = await renderViewfinder();

    camera.props.onError(new Error('No front camera'));

    expect(onError).toHaveBeenCalled();
  });

  test('a captured photo is re-encoded from its file URI', async () => {
    VisionCameraPhotoOutput.capturePhotoToFile.mockResolvedValue({
      filePath: '/tmp/raw.jpg',
    });
    const { ref } = await renderViewfinder();

    const photo = await ref.current.capturePhoto();

    const [sourceUri] = ImageResizer.createResizedImage.mock.lastCall;
    expect(sourceUri).toBe('file:///tmp/raw.jpg');
    expect(photo.mimeType).toBe('image/jpeg');
  });

  test.each([0, 1, 2])('the face check counts %i faces', async faceCount => {
    FaceDetection.detect.mockResolvedValue(Array(faceCount).fill({}));

    expect(await faceDetector.countFaces({ uri: 'file:///selfie.jpg' })).toBe(
      faceCount,
    );
  });

  test('a failed face check is rejected', async () => {
    FaceDetection.detect.mockRejectedValue(
      createNativeError('Face detection failed'),
    );

    await expect(
      faceDetector.countFaces({ uri: 'file:///selfie.jpg' }),
    ).rejects.toThrow('Face detection failed');
  });
});

describe('city map', () => {
  test('it opens on Google Maps, centred on the marker', async () => {
    render(<CityMap marker={{ lat: 6.45, lng: 3.39 }} onPress={jest.fn()} />);

    expect((await findByType(MapView)).props).toMatchObject({
      provider: 'google',
      initialRegion: { latitude: 6.45, longitude: 3.39 },
    });
  });

  test('a press reports its coordinates', async () => {
    const onPress = jest.fn();
    render(<CityMap onPress={onPress} />);

    fireEvent.press(await findByType(MapView), {
      nativeEvent: { coordinate: { latitude: 52.52, longitude: 13.4 } },
    });

    expect(onPress).toHaveBeenCalledWith({ lat: 52.52, lng: 13.4 });
  });
});

describe('video player', () => {
  const uri = 'https://homefolk.test/media/clip.mp4';

  test("it plays at once with the platform's controls", () => {
    render(<VideoPlayer uri={uri} />);

    expect(screen.UNSAFE_getByType('RCTVideo').props).toMatchObject({
      src: { uri },
      paused: false,
      controls: true,
    });
  });

  test('a playback failure is reported', () => {
    const onError = jest.fn();
    render(<VideoPlayer uri={uri} onError={onError} />);

    fireEvent(screen.UNSAFE_getByType('RCTVideo'), 'videoError', {
      nativeEvent: { error: {} },
    });

    expect(onError).toHaveBeenCalled();
  });
});
