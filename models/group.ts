import {z} from 'zod';
import {createIssueOptions} from './errors';
import {createNameSchema, idSchema, normalizeText} from './fields';

export const MAX_GROUP_MEMBERS = 200;
export const MAX_GROUPS_PER_USER = 50;
export const MAX_GROUP_NAME_LENGTH = 50;
export const GROUP_CODE_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ23456789';
export const GROUP_CODE_LENGTH = 6;

export interface Group {
  id: string;
  name: string;
  code: string;
  ownerId: string;
  createdAt: string;
  memberCount: number;
}

export const groupInputSchema = z.object({
  name: createNameSchema(MAX_GROUP_NAME_LENGTH),
});

/** The client's `id` makes a retried creation idempotent. */
export const groupCreationSchema = groupInputSchema.extend({
  id: idSchema.optional(),
});
export type GroupCreation = z.infer<typeof groupCreationSchema>;

function normalizeGroupCode(text: string): string {
  return normalizeText(text)
    .toUpperCase()
    .replace(/[ \-\u2010-\u2015]/g, '')
    .replace(/0/g, 'O')
    .replace(/1/g, 'I');
}

export const groupJoinSchema = z.object({
  code: z
    .string()
    .overwrite(normalizeGroupCode)
    .regex(
      new RegExp(`^[${GROUP_CODE_ALPHABET}]{${GROUP_CODE_LENGTH}}$`),
      createIssueOptions('group_code_invalid'),
    ),
});
