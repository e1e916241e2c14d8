// Narrows Node's Intl to that of Hermes on a phone from 2021. It follows what facebook/hermes does in
// lib/Platform/Intl: PlatformIntlApple.mm for iOS, and DateTimeFormat.java for Android.

const { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales } = Intl;
const NEWER_ZONES = ['Europe/Kyiv', 'America/Ciudad_Juarez', 'America/Coyhaique', 'Pacific/Kanton'];

class AndroidDateTimeFormat extends DateTimeFormat {
  constructor(locale?: string, options: Intl.DateTimeFormatOptions = {}) {
    const { timeZone = '' } = options;
    if (NEWER_ZONES.includes(timeZone) || /^[+-]/.test(timeZone))
      throw new RangeError('Invalid timezone name!');
    super(locale, options);
  }
}

class AppleDateTimeFormat extends AndroidDateTimeFormat {
  /** The text is cut at all but letters and digits, and each piece takes the type at its place in the pattern. */
  override formatToParts(date?: Date | number): Intl.DateTimeFormatPart[] {
    const parts = super.formatToParts(date);
    const pattern = parts.flatMap(({ type, value }) =>
      type === 'literal' ? [...value].map(() => type) : [type],
    );
    const pieces = this.format(date).matchAll(/([\p{L}\p{M}\p{N}]+)|./gu);
    return [...pieces].map(([value, word], place) => ({
      type: (word && pattern[place]) || 'literal',
      value,
    }));
  }
}

Object.assign(globalThis, {
  Intl: {
    Collator,
    NumberFormat,
    getCanonicalLocales,
    DateTimeFormat: process.env.HERMES_PLATFORM === 'ios' ? AppleDateTimeFormat : AndroidDateTimeFormat,
  },
});

export {};
