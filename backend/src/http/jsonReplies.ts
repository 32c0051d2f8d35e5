import type { FastifySerializerCompiler } from 'fastify';
import * as z from 'zod';

/**
 * Checks a reply against its schema and drops any field that the schema lacks. The type provider's
 * own serialiser runs schemas backwards, which Zod can't compile. Each is compiled at its first use.
 */
export const serializeReplies: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  let compiled: z.ZodType | undefined;
  return (reply) => JSON.stringify((compiled ??= z.compile(schema)).parse(reply));
};
