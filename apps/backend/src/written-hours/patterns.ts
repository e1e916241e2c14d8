// Pieces of regular expressions. They meet text that has single spaces and plain dashes and quotes.

/** Any one of some words or phrases, given with a comma and a space between them. */
export const anyOf = (choices: string): string => `(?:${choices.trim().split(/,\s+/).join('|')})(?![a-z])`;

export const TO = String.raw` ?(?:-+|~|${anyOf("to, through, thru, until, '?till?")}) ?`;
export const AND = String.raw` ?(?:,(?:\s?&|\sand)?|[&/+]|and) ?`;
