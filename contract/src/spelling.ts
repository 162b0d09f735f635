/** The words of a text without case, accents or punctuation: `Sant’Agata` gives `sant`, `agata`. */
export function plainWordsOf(text: string): string[] {
  const plain = text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/ß/g, 'ss');
  return plain.match(/[a-z]+|\d+/g) ?? [];
}

/** The same for all spellings of a name that differ in case, accents, spaces or punctuation. */
export function spellingKey(text: string): string {
  return plainWordsOf(text).join('');
}
