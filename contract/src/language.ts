export const languages = ['it', 'en'] as const;
export type Language = (typeof languages)[number];

/**
 * The first of a person's language tags that the product speaks. Those who list neither are
 * likelier to read English; those who list nothing get Italian.
 */
export function chooseLanguage(tags: readonly string[]): Language {
  const codes = tags.flatMap((tag) => /^[a-z]+/.exec(tag.trim().toLowerCase()) ?? []);
  const spoken = codes.find((code): code is Language => languages.some((ours) => ours === code));
  return spoken ?? (codes.length > 0 ? 'en' : 'it');
}
