/** expo-localization gives the same tags, but first loads the browser's number formats, which slows start-up. */
export const phoneLanguages: readonly string[] = navigator.languages;

/** The page's language picks the screen reader's voice, and the Chinese forms of shared characters. */
export function declareLanguage(tag: string): void {
  document.documentElement.lang = tag;
}
