export * from './search';
export * from './word-list';
export { isTelling, phraseOf, wordsOf } from './words';
