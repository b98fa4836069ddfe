import en from '@/locales/en';
import de from '@/locales/translations/de.json';

type TranslationTree = { [name: string]: string | TranslationTree };
type LeafPaths<Tree> = {
  [Name in keyof Tree & string]: Tree[Name] extends string
    ? Name
    : `${Name}.${LeafPaths<Tree[Name]>}`;
}[keyof Tree & string];

export type TranslationKey = LeafPaths<typeof en>;
export type CaptureLanguage = 'en' | 'de';

const TRANSLATIONS: Record<CaptureLanguage, TranslationTree> = { en, de };

/** Matches text that starts with the translation of `key`, with any value in a placeholder. */
export function createTextPattern(language: CaptureLanguage, key: TranslationKey): RegExp {
  let node: string | TranslationTree = TRANSLATIONS[language];
  for (const name of key.split('.')) node = typeof node === 'object' ? node[name] : node;
  if (typeof node !== 'string') throw new Error(`Key ${key} is missing in language ${language}`);

  const source = node
    .split(/\{\{.*?\}\}/)
    .map((literal) => literal.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replace(/\s/g, '\\s'))
    .join('.+');
  return new RegExp(`^${source}(?!\\w)`);
}
