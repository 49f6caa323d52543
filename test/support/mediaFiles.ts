import {
  BufferTarget,
  EncodedPacket,
  EncodedVideoPacketSource,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';
import sharp from 'sharp';

/** The AVC configuration record and one key frame of a plain green 64×48 picture. */
const AVC_CONFIGURATION = Buffer.from(
  'AULACv/hABdnQsAK2QR7ARAAAAMAEAAAAwAg8SJkgAEABWjLg8sg',
  'base64',
);
const AVC_KEY_FRAME = Buffer.from(
  'AAAAHWWIhAV8RigACqDHAAEDmOAAJw8nJyddddddddeA',
  'base64',
);

export function createJpeg({
  width = 320,
  height = 240,
  color = '#1F7A52',
} = {}): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: color } })
    .jpeg()
    .toBuffer();
}

/** An H.264 filler unit (type 12), which decoders skip. */
function createFillerUnit(byteCount: number): Buffer {
  const unit = Buffer.alloc(byteCount, 0xff);
  unit.writeUInt32BE(byteCount - 4);
  unit.writeUInt8(12, 4);
  unit.writeUInt8(0x80, byteCount - 1);
  return unit;
}

/** Creates a playable H.264 MP4. `location` is an ISO 6709 string, stored as phones store it. */
export async function createMp4({
  durationSec = 2,
  bytesPerSec = 8,
  location = '+53.4808-002.2426/',
} = {}): Promise<Buffer> {
  const target = new BufferTarget();
  const output = new Output({
    format: new Mp4OutputFormat({ metadataFormat: 'udta' }),
    target,
  });
  const source = new EncodedVideoPacketSource('avc');
  output.addVideoTrack(source);
  output.setMetadataTags({ raw: { '©xyz': location } });
  await output.start();
  const decoderConfig = {
    codec: 'avc1.42c00a',
    codedWidth: 64,
    codedHeight: 48,
    description: AVC_CONFIGURATION,
  };
  const frame = Buffer.concat([AVC_KEY_FRAME, createFillerUnit(bytesPerSec)]);
  for (let second = 0; second < durationSec; second += 1) {
    await source.add(new EncodedPacket(frame, 'key', second, 1), {
      decoderConfig,
    });
  }
  await output.finalize();
  return Buffer.from(target.buffer ?? new ArrayBuffer(0));
}
