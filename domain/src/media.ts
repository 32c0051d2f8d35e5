import * as z from 'zod';
import { mediaKeySchema } from './primitives';

const MEGABYTE = 1024 * 1024;

export const PHOTO_MAX_PIXELS = 1600;
export const PHOTO_MAX_BYTES = 2 * MEGABYTE;
/** The longest side of a picture's `-small` twin. */
export const SMALL_IMAGE_PIXELS = 400;

export const MEDIA_KINDS = [
  'progress',
  'post',
  'support',
  'poster',
  'dish',
  'demo',
  'cue',
] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

export interface MediaRule {
  /** The first segment of its keys. */
  folder: string;
  /** As stored: JPEG, PNG and WebP uploads all become WebP. */
  format: 'webp' | 'mp4' | 'mp3';
  maxBytes: number;
  uploader: 'member' | 'subscriber' | 'staff';
}

const photo = { format: 'webp', maxBytes: PHOTO_MAX_BYTES } as const;

export const MEDIA_RULES: Record<MediaKind, MediaRule> = {
  progress: { ...photo, folder: 'progress', uploader: 'member' },
  post: { ...photo, folder: 'posts', uploader: 'subscriber' },
  support: { ...photo, folder: 'support', uploader: 'member' },
  poster: { ...photo, folder: 'posters', uploader: 'staff' },
  dish: { ...photo, folder: 'dishes', uploader: 'staff' },
  demo: { folder: 'demos', format: 'mp4', maxBytes: 25 * MEGABYTE, uploader: 'staff' },
  cue: { folder: 'cues', format: 'mp3', maxBytes: 2 * MEGABYTE, uploader: 'staff' },
};

export const uploadRequestSchema = z.object({
  kind: z.enum(MEDIA_KINDS),
  /** In bytes. */
  size: z.number('number').int('wholeNumber').min(1, 'emptyFile'),
});
export type UploadRequest = z.infer<typeof uploadRequestSchema>;

export const uploadTicketSchema = z.object({
  key: mediaKeySchema,
  /** A path on the server's origin. PUT the bytes there, with the Bearer token. */
  uploadUrl: z.string(),
});
export type UploadTicket = z.infer<typeof uploadTicketSchema>;

export function mediaKindOf(key: string): MediaKind | undefined {
  return MEDIA_KINDS.find((kind) => key.startsWith(`${MEDIA_RULES[kind].folder}/`));
}

/** Served without a token: posters, dishes and the cues that every workout uses. */
export function isPublicMedia(key: string): boolean {
  return /^(posters|dishes|cues\/common)\//.test(key);
}

export function smallImageKey(key: string): string {
  return key.replace(/(-small)?\.webp$/, '-small.webp');
}

export function fullImageKey(key: string): string {
  return key.replace(/-small\.webp$/, '.webp');
}
