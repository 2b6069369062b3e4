import { type FieldErrors, type FieldValues, get, type Resolver, set } from 'react-hook-form';
import type { z } from 'zod';

import type { Localizer } from '~/lib/localizer';
import { CUSTOM_ISSUE_CODES } from '~/models/records/fields';
import type { ValidationIssue, ValidationResult } from '~/models/records/validation';

function describeIssue(issue: ValidationIssue, { t, formatNumber }: Localizer): string {
  switch (issue.code) {
    case 'too_big': {
      const limit = formatNumber(Number(issue.maximum));
      if (issue.origin === 'array') return t('validation.tooMany', { limit });
      return t(issue.origin === 'string' ? 'validation.tooLong' : 'validation.tooHigh', { limit });
    }
    case 'too_small':
      return t(issue.origin === 'string' ? 'validation.tooShort' : 'validation.tooLow', {
        limit: formatNumber(Number(issue.minimum)),
      });
    case 'invalid_type':
      return t(issue.expected === 'int' ? 'validation.notWholeNumber' : 'validation.notNumber');
    case 'invalid_format':
      return t('validation.invalidDate');
    default:
      return t(`validation.${CUSTOM_ISSUE_CODES.find((code) => code === issue.message) ?? 'invalidChoice'}`);
  }
}

/** Adapts a validation function from models/ to react-hook-form, with each field's first issue in her language. */
export function createResolver<Values extends FieldValues>(
  validate: (values: Values) => ValidationResult<Values>,
  localizer: Localizer,
): Resolver<Values> {
  return (values) => {
    const result = validate(values);
    if (result.success) return { values: result.data, errors: {} };
    const errors: FieldErrors<Values> = {};
    for (const issue of result.issues) {
      const path = issue.path.join('.');
      const message =
        get(values, path) === null ? localizer.t('validation.required') : describeIssue(issue, localizer);
      if (!get(errors, path)) set(errors, path, { type: issue.code, message });
    }
    return { values: {}, errors };
  };
}

export function createSchemaResolver<Values extends FieldValues>(
  schema: z.ZodType<Values>,
  localizer: Localizer,
): Resolver<Values> {
  return createResolver<Values>((values) => {
    const result = schema.safeParse(values);
    return result.success ? result : { success: false, issues: result.error.issues };
  }, localizer);
}
