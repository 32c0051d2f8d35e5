import * as z from 'zod';
import { idSchema, instantSchema, mediaKeySchema, optionalText } from '../primitives';

export const SUPPORT_MESSAGE_MAX_LENGTH = 4000;

export const newSupportMessageSchema = z
  .object({
    /** Chosen by the client, so that sending it again makes no second message. */
    id: idSchema.optional(),
    body: optionalText(SUPPORT_MESSAGE_MAX_LENGTH).default(''),
    imageKey: mediaKeySchema.nullish(),
  })
  .refine(({ body, imageKey }) => body !== '' || Boolean(imageKey), {
    path: ['body'],
    error: 'required',
  });
export type NewSupportMessage = z.infer<typeof newSupportMessageSchema>;

export const supportMessageSchema = z.object({
  id: idSchema,
  threadUserId: idSchema,
  senderId: idSchema,
  senderName: z.string(),
  fromStaff: z.boolean(),
  body: z.string(),
  imageKey: mediaKeySchema.nullable(),
  createdAt: instantSchema,
  /** Whether the other side has seen it. */
  read: z.boolean(),
});
export type SupportMessage = z.infer<typeof supportMessageSchema>;

/** `upTo` is the `createdAt` of the newest message on screen, so a later one stays unread. */
export const markReadSchema = z.object({ upTo: instantSchema });

export const unreadCountSchema = z.object({ unread: z.number() });
export type UnreadCount = z.infer<typeof unreadCountSchema>;
