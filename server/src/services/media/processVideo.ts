import { execFile } from 'node:child_process';
import { extname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { MAX_VIDEO_DURATION_SEC } from '@homefolk/contract/rules/media';
import { MINUTE_MS } from '@homefolk/contract/rules/time';
import { ApiError } from '../../apiError';
import type { ProcessedMedia } from './mediaVariants';
import type { VideoWorkerResult } from './videoWorker';

const WORKER_TIMEOUT_MS = MINUTE_MS;
const WORKER_HEAP_MB = 256;

/** The worker is this module's sibling, in the source tree and in the build. */
const WORKER_PATH = fileURLToPath(import.meta.url).replace(
  /[^/\\]+$/,
  `videoWorker${extname(import.meta.url)}`,
);

const ERROR_MESSAGES = {
  unsupported_media: 'file is not a complete MP4, QuickTime or WebM video',
  video_too_long: `file is longer than ${MAX_VIDEO_DURATION_SEC} s`,
  storage_full: 'The media store is full',
};

/** A child process keeps the work off the event loop, and bounds the time and memory of a malformed file. */
async function runVideoWorker(
  inputPath: string,
  outputPath: string,
): Promise<VideoWorkerResult> {
  try {
    const { stdout } = await promisify(execFile)(
      process.execPath,
      [
        ...process.execArgv,
        `--max-old-space-size=${WORKER_HEAP_MB}`,
        WORKER_PATH,
        inputPath,
        outputPath,
      ],
      { timeout: WORKER_TIMEOUT_MS },
    );
    return JSON.parse(stdout) as VideoWorkerResult;
  } catch (error) {
    const hasExceededLimit =
      error instanceof Error && 'signal' in error && error.signal !== null;
    if (hasExceededLimit) {
      return { errorCode: 'unsupported_media' };
    }
    throw error;
  }
}

export async function processVideo(
  inputPath: string,
  outputDirectory: string,
): Promise<ProcessedMedia> {
  const path = join(outputDirectory, 'full');
  const result = await runVideoWorker(inputPath, path);
  if ('errorCode' in result) {
    throw new ApiError(result.errorCode, ERROR_MESSAGES[result.errorCode]);
  }
  return { ...result, files: [{ variant: 'full', path }] };
}
