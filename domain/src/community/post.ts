import * as z from 'zod';
import { idSchema, instantSchema, mediaKeySchema, requiredText } from '../primitives';

export const POST_MAX_LENGTH = 2000;
export const COMMENT_MAX_LENGTH = 1000;
export const REPORTS_TO_HIDE = 3;

export const REPORT_REASONS = ['spam', 'abuse', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const newPostSchema = z.object({
  /** Chosen by the client, so that sending it again makes no second post. */
  id: idSchema.optional(),
  body: requiredText(POST_MAX_LENGTH),
  photoKey: mediaKeySchema.nullish(),
});
export type NewPost = z.infer<typeof newPostSchema>;

export const newCommentSchema = z.object({
  id: idSchema.optional(),
  body: requiredText(COMMENT_MAX_LENGTH),
});
export type NewComment = z.infer<typeof newCommentSchema>;

export const newReportSchema = z.object({ reason: z.enum(REPORT_REASONS) });

const authoredSchema = z.object({
  id: idSchema,
  authorId: idSchema,
  authorName: z.string(),
  authorIsStaff: z.boolean(),
  body: z.string(),
  createdAt: instantSchema,
});

export const postSchema = authoredSchema.extend({
  photoKey: mediaKeySchema.nullable(),
  /** A `reported` post stays in the feed until it has enough reports to be `hidden`. */
  status: z.enum(['visible', 'reported', 'hidden']),
  likeCount: z.number(),
  commentCount: z.number(),
  likedByMe: z.boolean(),
  reportedByMe: z.boolean(),
});
export type CommunityPost = z.infer<typeof postSchema>;

export const commentSchema = authoredSchema.extend({ postId: idSchema });
export type PostComment = z.infer<typeof commentSchema>;

/** `reporters` counts different members since the post was last restored. */
export function statusAfterReports(reporters: number): CommunityPost['status'] {
  if (reporters === 0) return 'visible';
  return reporters >= REPORTS_TO_HIDE ? 'hidden' : 'reported';
}
