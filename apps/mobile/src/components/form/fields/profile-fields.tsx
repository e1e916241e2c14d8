import { readPoint, type WineryPin } from '@winery-guide/rules';
import { SUGGESTED_TAGS } from '@winery-guide/schemas';
import { PinEditor } from '@/components/pin/PinEditor';
import type { Field } from './field';
import { textField } from './text-fields';
import { townField } from './town-field';
import { listField, optionalField } from './value-fields';

/** Gives coordinates only when the pin was placed in this edit, so other edits never move it. */
const pinField: Field<{ saved?: WineryPin; typed: string }> = {
  name: 'pin',
  keys: ['lat', 'lng'],
  toDraft: ({ lat, lng, approximate = false }: Partial<WineryPin>) => ({
    saved: lat === undefined || lng === undefined ? undefined : { lat, lng, approximate },
    typed: '',
  }),
  toRecord({ typed }, report) {
    const point = readPoint(typed);
    if (!point && typed.trim() !== '')
      report('lat', 'Enter latitude, then longitude, such as 42.3806, -76.8733');
    return point ?? {};
  },
  render: ({ draft, error, onChange }) => (
    <PinEditor {...draft} error={error} onChange={(typed) => onChange({ ...draft, typed })} />
  ),
};

export const profileFields: Field[] = [
  textField('name', 'Name'),
  textField('address', 'Street address'),
  townField,
  textField('postalCode', 'Postal code', { autoCapitalize: 'characters', autoCorrect: false }),
  optionalField('phone', 'Phone', { inputMode: 'tel' }),
  optionalField('website', 'Website', { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false }),
  textField('description', 'Description', { multiline: true }),
  listField('tags', 'Tags', ', ', `With commas between them: ${SUGGESTED_TAGS.join(', ')}.`),
  pinField,
];
