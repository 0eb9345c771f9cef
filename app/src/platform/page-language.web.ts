/** Screen readers pick their voice by it, and browsers their hyphens. */
export function declareLanguage(language: string): void {
  document.documentElement.lang = language;
}
