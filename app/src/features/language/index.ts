export { LanguageButton, LanguageRow } from './language-choice';
