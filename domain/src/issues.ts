import * as z from 'zod';

export { ZodError } from 'zod';

/** The body of every API error. */
export const errorReplySchema = z.object({
  error: z.object({
    code: z.string(),
    /** In English, for people who call the API. The app words `code` and `fields` itself. */
    message: z.string(),
    /** A message code for each refused field, by dotted path: `{ weightKg: 'range:20:400' }`. */
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;

export interface FieldIssue {
  path: readonly PropertyKey[];
  message: string;
}

const WORDING = new Map<string, (first?: string, second?: string) => string>([
  ['required', () => 'is required'],
  ['number', () => 'must be a number'],
  ['wholeNumber', () => 'must be a whole number'],
  ['range', (min, max) => `must be between ${min} and ${max}`],
  ['tooLong', (max) => `must be at most ${max} characters`],
  ['tooMany', (max) => `must have at most ${max} items`],
  ['invalidId', () => 'is not a valid id'],
  ['invalidDate', () => 'is not a valid date'],
  ['invalidTime', () => 'must be a time such as 07:30'],
  ['invalidTimeZone', () => 'is not a known time zone'],
  ['invalidText', () => 'contains characters that cannot be stored'],
  ['invalidEmail', () => 'is not a valid email address'],
  ['invalidCode', () => 'must be six digits'],
  ['invalidCursor', () => 'is not a cursor that this server gave out'],
  ['nameLooksLikeEmail', () => 'must not be an email address, since other members see it'],
  ['targetTooLow', () => 'is below a healthy weight for that height'],
  ['notMonday', () => 'must be a Monday'],
  ['invalidPortion', () => 'must be in steps of a quarter'],
  ['duplicateSlot', () => 'must not fill the same meal twice'],
  ['endsBeforeStart', () => 'must not be before the start'],
  ['tooManyDays', (max) => `must be within ${max} days of the start`],
  ['emptyFile', () => 'must be at least one byte'],
]);

const MESSAGE_CODE = /^[a-z][A-Za-z]*(:[^\s:]+)*$/;
const ISSUES_DESCRIBED = 5;

function fieldName(issue: FieldIssue): string {
  return issue.path.map(String).join('.');
}

/** One English sentence, such as "weightKg must be between 20 and 400." */
export function describeIssue(issue: FieldIssue): string {
  const field = fieldName(issue) || 'The input';
  const [code = '', first, second] = issue.message.split(':');
  const wording = WORDING.get(code);
  if (wording) return `${field} ${wording(first, second)}.`;
  const words = MESSAGE_CODE.test(issue.message)
    ? issue.message.replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`).replace(/:/g, ' ')
    : issue.message;
  return `${field}: ${words}.`;
}

export function describeIssues(issues: readonly FieldIssue[]): string {
  const sentences = issues.slice(0, ISSUES_DESCRIBED).map(describeIssue);
  const more = issues.length - sentences.length;
  return [...sentences, ...(more > 0 ? [`And ${more} more.`] : [])].join(' ');
}

/** The first message code of each field. Zod's own English becomes `invalid`. */
export function issuesByField(issues: readonly FieldIssue[]): Record<string, string> {
  const fields = new Map<string, string>();
  for (const issue of issues) {
    const code = MESSAGE_CODE.test(issue.message) ? issue.message : 'invalid';
    if (!fields.has(fieldName(issue))) fields.set(fieldName(issue), code);
  }
  return Object.fromEntries(fields);
}
