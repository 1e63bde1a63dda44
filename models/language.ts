export type Language = 'en' | 'nb' | 'sv' | 'da';

const LANGUAGES_BY_SUBTAG = new Map<string, Language>([
  ['en', 'en'],
  ['nb', 'nb'],
  ['nn', 'nb'],
  ['no', 'nb'],
  ['sv', 'sv'],
  ['da', 'da'],
]);

/** Returns the first supported language of `languageTags`, which are in order of preference. */
export function resolveLanguage(languageTags: readonly string[]): Language {
  return (
    languageTags
      .map(tag =>
        LANGUAGES_BY_SUBTAG.get(tag.toLowerCase().replace(/[-_].*/, '')),
      )
      .find(Boolean) ?? 'en'
  );
}
