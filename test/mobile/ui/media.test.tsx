import { act, fireEventAsync, screen } from '@testing-library/react-native';
import {
  MediaGrid,
  useMediaPicker,
} from '../../../mobile/src/components/media';
import { buildLocalMedia, buildMediaRef } from '../../fakes/sampleData';
import {
  renderHookWithProviders,
  renderWithProviders,
} from '../support/renderWithProviders';
import { createTestPhone } from '../support/testPhone';

jest.useFakeTimers();

const pressButton = async (name: string) =>
  fireEventAsync.press(await screen.findByRole('button', { name }));
const buildPhotos = (length: number) =>
  Array.from({ length }, () => buildMediaRef());

describe('MediaGrid', () => {
  it.each([1, 2, 3, 4, 5, 6])('shows all of %i photos', async photoCount => {
    await renderWithProviders(<MediaGrid items={buildPhotos(photoCount)} />);
    expect(screen.getAllByRole('button')).toHaveLength(photoCount);
  });

  it('opens the viewer at the tapped photo, and pages from there', async () => {
    await renderWithProviders(<MediaGrid items={buildPhotos(4)} />);
    await pressButton('Photo 2 of 4');
    await pressButton('Next');
    expect(screen.getByText('3 of 4')).toBeOnTheScreen();
  });

  it('loads a video only when it is tapped', async () => {
    const phone = createTestPhone();
    const VideoPlayer = jest.spyOn(phone.device, 'VideoPlayer');
    const video = buildMediaRef({ kind: 'video', durationSec: 42 });
    await renderWithProviders(<MediaGrid items={[video]} />, phone);
    expect(VideoPlayer).not.toHaveBeenCalled();

    await pressButton('Play video');

    expect(VideoPlayer.mock.lastCall[0].uri).toBe(video.url);
  });

  it('shows a spinner until a video has loaded', async () => {
    const phone = createTestPhone();
    const VideoPlayer = jest.spyOn(phone.device, 'VideoPlayer');
    const video = buildMediaRef({ kind: 'video', durationSec: 42 });
    await renderWithProviders(<MediaGrid items={[video]} />, phone);
    await pressButton('Play video');
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

    act(() => VideoPlayer.mock.lastCall[0].onLoad());

    expect(screen.queryByLabelText('Loading')).toBeNull();
  });
});

describe('useMediaPicker', () => {
  async function pickFromLibrary(pickResult, phone = createTestPhone()) {
    jest
      .spyOn(phone.device.mediaPicker, 'pickFromLibrary')
      .mockResolvedValue(pickResult);
    const { result } = await renderHookWithProviders(useMediaPicker, phone);
    const onPicked = jest.fn();
    act(
      () => void result.current({ kind: 'mixed', maxCount: 6 }).then(onPicked),
    );
    await pressButton('Choose from library');
    return onPicked;
  }

  it('returns the resized photos and reports one that cannot be decoded', async () => {
    const phone = createTestPhone();
    const resizedPhoto = buildLocalMedia({ width: 2048 });
    jest
      .spyOn(phone.device.imageResizer, 'resizeToJpeg')
      .mockRejectedValueOnce(new Error('Cannot decode'))
      .mockResolvedValueOnce(resizedPhoto);

    const onPicked = await pickFromLibrary(
      { status: 'picked', items: [buildLocalMedia(), buildLocalMedia()] },
      phone,
    );

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /could not use this photo/,
    );
    expect(onPicked).toHaveBeenCalledWith([resizedPhoto]);
  });

  it('accepts a video at both limits', async () => {
    const items = [
      buildLocalMedia({
        kind: 'video',
        durationSec: 60.2,
        sizeBytes: 100_000_000,
      }),
    ];
    expect(
      await pickFromLibrary({ status: 'picked', items }),
    ).toHaveBeenCalledWith(items);
  });

  it.each([
    [{ durationSec: 61 }, 'A video can be at most 60 seconds long.'],
    [{ sizeBytes: 101_000_000 }, 'A video can be at most 100 MB.'],
  ])('refuses a video with %o', async (overrides, expectedMessage) => {
    const onPicked = await pickFromLibrary({
      status: 'picked',
      items: [buildLocalMedia({ kind: 'video', ...overrides })],
    });
    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
    expect(onPicked).toHaveBeenCalledWith([]);
  });

  it('leads to the settings after a refused permission', async () => {
    const phone = createTestPhone();
    const openSettings = jest.spyOn(phone.device.links, 'openSettings');
    await pickFromLibrary({ status: 'denied' }, phone);

    await pressButton('Open settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});
