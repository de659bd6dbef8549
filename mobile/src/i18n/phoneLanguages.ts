import { getLocales } from 'expo-localization';

/** Language tags such as `zh-Hans-CN`, the favourite first. */
export const phoneLanguages: readonly string[] = getLocales().map(({ languageTag }) => languageTag);

/** A phone's screen reader follows the phone's language by itself. */
export function declareLanguage(_tag: string): void {}
