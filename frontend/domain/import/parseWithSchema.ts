import * as v from 'valibot';

import { createExcerpt } from './createExcerpt';
import { ImportRefusedError } from './ImportRefusedError';
import type { ImportRefusal } from './types';

function convertIssueToRefusal(issue: v.GenericIssue, inputPath: string): ImportRefusal {
  const path = [inputPath, v.getDotPath(issue)].filter(Boolean).join('.');
  if (path === '') return { code: 'corruptData' };

  const field = createExcerpt(path);
  if (issue.type === 'strict_object' && issue.expected === 'never') {
    return { code: 'unknownField', field };
  }
  if (issue.type === 'max_length' || issue.type === 'max_code_points') {
    return { code: 'fieldLimitExceeded', field, limit: Number(issue.requirement) };
  }
  return { code: 'invalidField', field };
}

/**
 * Returns the output of `schema`, or throws a refusal that names the first invalid field.
 * `inputPath` is the dotted path of `input` in its document.
 */
export function parseWithSchema<Output>(
  schema: v.GenericSchema<unknown, Output>,
  input: unknown,
  inputPath = '',
): Output {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (!result.success)
    throw new ImportRefusedError(convertIssueToRefusal(result.issues[0], inputPath));
  return result.output;
}
