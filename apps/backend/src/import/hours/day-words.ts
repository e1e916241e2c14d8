import { foldText, monthNumberOf } from '@winery-guide/rules';
import { DAY_FIELDS, type DayField, type ListField } from '@winery-guide/schemas';

// These only tell what a heading or a cell speaks of. What it says is for the reader of written hours.

const WEEKDAY = /^(?:sun|mon|tues?|weds?|wednes|thu|thur|thurs|fri|sat|satur)(?:days?)?$/;
const SHORT_WEEKDAY = /^(?:su|mo|tu|we|th|fr|sa|[mwf])$/;
const SEVERAL_DAYS = /^(?:week(?:day|end)s?|wknds?|daily|everyday)$/;
const SEASON = /^(?:summer|winter|spring|fall|autumn|season|seasonal|holidays?|harvest)$/;
const JOINING = /^(?:to|thru|through|and|only|open|every|days?|7|a|week)$/;
const DATED_WEEKDAY = /\b\w{3,6}day,? (?:\w{3,9}\.? \d\d?|\d\d? \w{3,9}),? \d{4}/g;

export const isOfOneDay = (field: ListField): boolean => DAY_FIELDS.some((day) => field.startsWith(day));

/** A heading's or a cell's words. "BusinessDays" and "address2" are two each. */
export function wordsOf(text: string): string[] {
  return foldText(text.replace(/(?<=\p{Ll})(?=[\p{Lu}\d])/gu, ' ')).match(/\S+/g) ?? [];
}

export function weekdayOf(word: string): DayField | undefined {
  if (!WEEKDAY.test(word) && !SHORT_WEEKDAY.test(word)) return undefined;
  return DAY_FIELDS.find((day) => day.startsWith(word.slice(0, 2)));
}

export const isDayWord = (word: string): boolean => weekdayOf(word) !== undefined || SEVERAL_DAYS.test(word);
export const isSeasonWord = (word: string): boolean => SEASON.test(word) || monthNumberOf(word) !== undefined;
export const isJoiningWord = (word: string): boolean => JOINING.test(word);

/** Two seasons or months together, or a season alone. A month alone may be a date's, or somebody's name. */
export function mentionsSeason(text: string): boolean {
  const words = wordsOf(text).filter((word) => !JOINING.test(word) && !/^\d/.test(word));
  if (words.length === 1) return SEASON.test(words[0]!);
  return words.some((word, at) => isSeasonWord(word) && isSeasonWord(words[at + 1] ?? ''));
}

/** In running text, where "sun" and "we" are no days unless another follows. */
export function mentionsDays(text: string): boolean {
  const words = wordsOf(text.replace(DATED_WEEKDAY, '')).filter((word) => !JOINING.test(word));
  return words.some(
    (word, at) =>
      isDayWord(word) &&
      !/^(?:daily|everyday)$/.test(word) &&
      (/days?$|ends?$/.test(word) || isDayWord(words[at + 1] ?? '')),
  );
}
