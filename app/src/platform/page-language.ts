/** A phone's screen reader picks its voice by itself. */
export function declareLanguage(_language: string): void {}
