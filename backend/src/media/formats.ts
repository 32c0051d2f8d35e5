import { PHOTO_MAX_PIXELS, SMALL_IMAGE_PIXELS, smallImageKey, type MediaRule } from '#domain';
import { ApiError } from '../errors';

// A small file can unpack to a huge picture.
const MAX_INPUT_PIXELS = 50_000_000;
const WEBP_QUALITY = 80;

const SIGNATURES: Record<MediaRule['format'], { start: RegExp; code: string; name: string }> = {
  webp: {
    start: /^(\xff\xd8\xff|\x89PNG|RIFF....WEBP)/s,
    code: 'notAnImage',
    name: 'a JPEG, PNG or WebP picture',
  },
  mp4: { start: /^....ftyp(iso.|mp4.|avc1|M4V )/s, code: 'notAVideo', name: 'an MP4 video' },
  mp3: { start: /^(ID3|\xff[\xe2\xe3\xf2\xf3\xfa\xfb])/, code: 'notAudio', name: 'an MP3 file' },
};

/** Upright and without metadata, which sharp drops unless asked to keep it. */
async function toWebp(bytes: Buffer, longestSide: number): Promise<Buffer> {
  // Loaded on first use: it adds much to start-up time and memory.
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  try {
    return await sharp(bytes, { limitInputPixels: MAX_INPUT_PIXELS, failOn: 'error' })
      .rotate()
      .resize(longestSide, longestSide, { fit: 'inside', withoutEnlargement: true })
      .webp({ quality: WEBP_QUALITY })
      .toBuffer();
  } catch (cause) {
    const message = `The picture is damaged, or has over ${MAX_INPUT_PIXELS / 1e6} megapixels.`;
    throw new ApiError(415, SIGNATURES.webp.code, message, { cause });
  }
}

/** Checks an upload by its bytes, whatever type it claims, and returns the files to store by key. */
export async function filesToStore(
  key: string,
  format: MediaRule['format'],
  bytes: Buffer,
): Promise<Map<string, Buffer>> {
  const { start, code, name } = SIGNATURES[format];
  if (!start.test(bytes.toString('latin1', 0, 16))) {
    throw new ApiError(415, code, `The file is not ${name}.`);
  }
  if (format !== 'webp') return new Map([[key, bytes]]);
  const full = await toWebp(bytes, PHOTO_MAX_PIXELS);
  return new Map([
    [key, full],
    [smallImageKey(key), await toWebp(full, SMALL_IMAGE_PIXELS)],
  ]);
}
