import type { Translation } from '@/locales/translations';

/** Returns the strings of `translation` by their dotted keys, such as `editor.modes.select`. */
export function flattenTranslation(translation: Translation, prefix = ''): Record<string, string> {
  return Object.fromEntries(
    Object.entries(translation).flatMap(([name, value]) =>
      typeof value === 'string'
        ? [[`${prefix}${name}`, value]]
        : Object.entries(flattenTranslation(value, `${prefix}${name}.`)),
    ),
  );
}
