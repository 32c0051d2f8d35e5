import * as z from 'zod';
import { postSchema, REPORT_REASONS } from './community/post';
import { supportMessageSchema } from './community/support';
import { recipeSourceSchema } from './meals/recipe';
import { emailSchema, entitlementSchema, userSchema } from './member/account';
import { boundedInteger, idSchema, instantSchema, mediaKeySchema } from './primitives';

/** One piece of content as staff see it. Members only ever get `published`. */
export interface StaffEntry<Item> {
  id: string;
  /** The unfinished edit, if there is one. */
  draft: Item | null;
  published: Item | null;
  withdrawn: boolean;
  updatedAt: string;
}

export function staffEntrySchema<Item>(item: z.ZodType<Item>): z.ZodType<StaffEntry<Item>> {
  return z.object({
    id: idSchema,
    draft: item.nullable(),
    published: item.nullable(),
    withdrawn: z.boolean(),
    updatedAt: instantSchema,
  });
}

/** A recipe's figures, tags and allergens come from the food table, so a draft needs none. */
export const recipeDraftSchema = recipeSourceSchema.extend({
  imageKey: mediaKeySchema.nullable().default(null),
});
export type RecipeDraft = z.infer<typeof recipeDraftSchema>;

export const editQuerySchema = z.object({
  /** The entry's `updatedAt` as the caller has it. The change is refused if it has moved on. */
  seen: instantSchema.optional(),
});

export const publishRequestSchema = z.object({
  /** For a new plan: which of the two published plans it takes the place of. */
  replaces: idSchema.optional(),
});

export const reportedPostSchema = z.object({
  post: postSchema,
  reports: z.array(z.object({ reason: z.enum(REPORT_REASONS), createdAt: instantSchema })),
  /** True once staff have chosen to keep it hidden. */
  reviewed: z.boolean(),
});
export type ReportedPost = z.infer<typeof reportedPostSchema>;

export const inboxThreadSchema = z.object({
  member: userSchema,
  lastMessage: supportMessageSchema,
  unread: z.number(),
});
export type InboxThread = z.infer<typeof inboxThreadSchema>;

/** What waits for the coach team. */
export const staffSummarySchema = z.object({
  postsToReview: z.number(),
  unreadThreads: z.number(),
});
export type StaffSummary = z.infer<typeof staffSummarySchema>;

export const grantRequestSchema = z.object({ email: emailSchema, days: boundedInteger(1, 3660) });
export type GrantRequest = z.infer<typeof grantRequestSchema>;

export const grantReplySchema = z.object({ user: userSchema, entitlement: entitlementSchema });
export type GrantReply = z.infer<typeof grantReplySchema>;
