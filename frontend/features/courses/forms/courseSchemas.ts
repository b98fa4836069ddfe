import type { TFunction } from 'i18next';
import { string, type StringSchema } from 'yup';

import { COURSE_LIMITS } from '@/domain/course/limits';
import { cleanText } from '@/domain/text/cleanText';
import { countCharacters } from '@/domain/text/countCharacters';

export function createTextSchema(t: TFunction): StringSchema {
  return string().test(
    'maxLength',
    t('common.textTooLong', { max: COURSE_LIMITS.textLength }),
    (text = '') => countCharacters(cleanText(text)) <= COURSE_LIMITS.textLength,
  );
}

export function createTitleSchema(t: TFunction): StringSchema {
  return createTextSchema(t).test(
    'notBlank',
    t('courses.errors.titleRequired'),
    (title = '') => cleanText(title) !== '',
  );
}
