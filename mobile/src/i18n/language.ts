import { declareLanguage, phoneLanguages } from './phoneLanguages';

export type Language = 'en' | 'zh';

/** The first of the phone's languages that the app speaks. */
export const language: Language =
  phoneLanguages.map((tag) => tag.split('-')[0]).find((code) => code === 'en' || code === 'zh') ?? 'en';

declareLanguage(language === 'zh' ? 'zh-CN' : 'en');

/** Picks the phone's language. The compiler holds the Chinese to the same keys and arguments as the English. */
export function inBothLanguages<Wording>(english: Wording, chinese: NoInfer<Wording>): Wording {
  return language === 'zh' ? chinese : english;
}
