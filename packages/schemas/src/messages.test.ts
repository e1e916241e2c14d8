import { expect, it } from 'vitest';
import { messageInputSchema } from './messages';
import { faults } from './testing/faults';

it('needs text or a photo', () => {
  expect(faults(messageInputSchema, { photoId: 'p' })).toEqual({});
  expect(faults(messageInputSchema, { body: ' \n ' })).toEqual({ body: 'Write a message or add a photo' });
});

it('holds at most 2000 characters', () => {
  expect(faults(messageInputSchema, { body: 'x'.repeat(2000) })).toEqual({});
  expect(faults(messageInputSchema, { body: 'x'.repeat(2001) })).toEqual({ body: 'At most 2000 characters' });
});
