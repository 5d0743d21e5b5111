/** Lowercases `text` and removes diacritics and every character that is typed as an ʻokina. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036fʻʼ‘’'`]/g, '')
    .toLowerCase();
}
