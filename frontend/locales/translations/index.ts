import en from '../en';
import type { Language } from '../languages';
import da from './da.json';
import de from './de.json';
import es from './es.json';
import fr from './fr.json';
import it from './it.json';
import nl from './nl.json';
import pt from './pt.json';

export type Translation = { [name: string]: string | Translation };

/** Complete in the phone app. The site adds each language when its chunk has loaded. */
export type LoadedTranslations = Partial<Record<Language, Translation>>;

export const TRANSLATIONS: Record<Language, Translation> = { en, da, de, es, fr, it, nl, pt };
