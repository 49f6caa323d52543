// Entry point of the child process that processVideo starts: videoWorker INPUT_PATH OUTPUT_PATH.
import { isVideoTooLong } from '@homefolk/contract/rules/media';
import {
  Conversion,
  FilePathSource,
  FilePathTarget,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  WEBM,
} from 'mediabunny';
import { isDiskFull } from '../../runtime/errorCode';

export type VideoWorkerResult =
  | { width: number; height: number; durationSec: number }
  | { errorCode: 'unsupported_media' | 'video_too_long' | 'storage_full' };

const DURATION_TOLERANCE_SEC = 1;

/** Copies the primary tracks into a new MP4, which leaves out every tag and metadata track. */
async function remuxVideo(
  inputPath: string,
  outputPath: string,
): Promise<VideoWorkerResult> {
  const input = new Input({
    source: new FilePathSource(inputPath),
    formats: [MP4, QTFF, WEBM],
  });
  const videoTrack = await input.getPrimaryVideoTrack();
  if (!videoTrack) {
    return { errorCode: 'unsupported_media' };
  }
  // Computed from the packets, because the duration in the header can be false.
  const durationSec = await input.computeDuration();
  if (isVideoTooLong(durationSec)) {
    return { errorCode: 'video_too_long' };
  }
  const declaredDurationSec = (await input.getDurationFromMetadata()) ?? 0;
  const isTruncated =
    declaredDurationSec - durationSec > DURATION_TOLERANCE_SEC;
  if (isTruncated) {
    return { errorCode: 'unsupported_media' };
  }
  const conversion = await Conversion.init({
    input,
    output: new Output({
      format: new Mp4OutputFormat({ fastStart: false }),
      target: new FilePathTarget(outputPath),
    }),
    tracks: 'primary',
    copy: { mode: 'forced' },
    tags: {},
    showWarnings: false,
  });
  if (!conversion.utilizedTracks.includes(videoTrack)) {
    return { errorCode: 'unsupported_media' };
  }
  await conversion.execute();
  return {
    width: await videoTrack.getDisplayWidth(),
    height: await videoTrack.getDisplayHeight(),
    durationSec: Math.max(1, Math.round(durationSec)),
  };
}

const [sourcePath = '', targetPath = ''] = process.argv.slice(2);
const result = await remuxVideo(sourcePath, targetPath).catch(
  (error): VideoWorkerResult => ({
    errorCode: isDiskFull(error) ? 'storage_full' : 'unsupported_media',
  }),
);
process.stdout.write(JSON.stringify(result));
