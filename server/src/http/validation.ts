import type { FastifySchemaCompiler } from 'fastify';
import type { z } from 'zod';

import { Refusal } from '../errors';

const DEEPEST_NESTING = 16;
const MOST_ISSUES_NAMED = 10;

function nestsTooDeep(value: unknown, depth = 0): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return depth >= DEEPEST_NESTING || Object.values(value).some((child) => nestsTooDeep(child, depth + 1));
}

/** Gives the clean value, or refuses with 400 and the fields at fault. `whole` names the input itself. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown, whole = 'body'): z.output<Schema> {
  if (nestsTooDeep(input)) throw new Refusal('invalid', `${whole} is nested over ${DEEPEST_NESTING} levels deep.`);
  const { data, error } = schema.safeParse(input);
  if (!error) return data;
  const issues = error.issues
    .slice(0, MOST_ISSUES_NAMED)
    .map(({ path, message }) => ({ key: path.join('.').slice(0, 200) || whole, message }));
  const message = issues.map((issue) => `${issue.key}: ${issue.message}`).join('; ');
  throw new Refusal('invalid', message, { keys: issues.map(({ key }) => key) });
}

export const validatorCompiler: FastifySchemaCompiler<z.ZodType> =
  ({ schema, httpPart }) =>
  (input) => {
    try {
      return { value: parseInput(schema, input, httpPart) };
    } catch (error) {
      return { error: error as Refusal };
    }
  };
