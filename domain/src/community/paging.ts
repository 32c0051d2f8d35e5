import * as z from 'zod';

export const pageQuerySchema = z.object({
  /** The last page's `nextCursor`; absent for the first page. */
  cursor: z
    .string()
    .regex(/^\d{1,15}\.[a-z0-9_-]{1,80}$/i, 'invalidCursor')
    .optional(),
  limit: z.coerce
    .number('number')
    .int('wholeNumber')
    .min(1, 'range:1:100')
    .max(100, 'range:1:100')
    .default(30),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Paged<Item> {
  items: Item[];
  /** Null on the last page. */
  nextCursor: string | null;
}

export function pagedSchema<Item>(item: z.ZodType<Item>): z.ZodType<Paged<Item>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
