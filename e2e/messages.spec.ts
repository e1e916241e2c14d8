import type { Page } from '@playwright/test';
import { inviteStaff, publishWinery, registerVisitor } from '@winery-guide/client/testing';
import { box, button, expect, inspect, link, test, text, visit } from './testing/fixtures';
import type { Guide } from './testing/server';

async function cast({ admin, connect }: Guide) {
  const { id } = await publishWinery(admin.api, { name: 'Slate Heron Cellars' });
  const visitor = await registerVisitor(connect, { displayName: 'Robin' });
  return { id, visitor, staff: await inviteStaff(connect, admin.api, [id]) };
}

/** Chooses a PNG of noise, which JPEG compresses badly, with a transparent top left corner. */
async function addPhoto(page: Page, width: number, height: number) {
  const png = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const noise = new ImageData(size.width, size.height);
      noise.data.forEach(
        (_, index) => (noise.data[index] = index % 4 === 3 || Math.random() < 0.5 ? 255 : 0),
      );
      canvas.getContext('2d')!.putImageData(noise, 0, 0);
      canvas.getContext('2d')!.clearRect(0, 0, size.width / 3, size.height / 3);
      return canvas.toDataURL().split(',')[1];
    },
    { width, height },
  );
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Add a photo').click();
  await (
    await choosing
  ).setFiles({ name: 'noise.png', mimeType: 'image/png', buffer: Buffer.from(png, 'base64') });
  await expect(button(page, 'Remove photo')).toBeEnabled();
}

function cornerOf(image: HTMLImageElement) {
  const canvas = document.createElement('canvas').getContext('2d')!;
  canvas.drawImage(image, 0, 0);
  return [...canvas.getImageData(0, 0, 1, 1).data];
}

test('a visitor sends words and a large photo, and sees the answer arrive', async ({ page, guide }) => {
  const { id, visitor, staff } = await cast(guide);
  await visit(page, '/messages', { as: visitor });
  await expect(text(page, 'No messages yet')).toBeVisible();
  await inspect(page, 'messages-empty');
  await page.goto(`/wineries/${id}`);
  await button(page, 'Message').click();
  await box(page, 'Message').fill('Do you still pour this one? We had it last summer.');
  await addPhoto(page, 1400, 1330);
  await inspect(page, 'thread-draft');
  await button(page, 'Send').click();
  const photo = page.getByRole('img', { name: 'Photo from Robin' });
  await expect(photo).toHaveJSProperty('naturalWidth', 1280);
  await expect(photo).toHaveJSProperty('naturalHeight', 1216);
  expect(await photo.evaluate(cornerOf)).toEqual([255, 255, 255, 255]);

  await button(page, 'Enlarge: Photo from Robin').click();
  const enlarged = page.getByRole('dialog').getByRole('img');
  await expect(enlarged).toHaveJSProperty('width', page.viewportSize()!.width);
  await inspect(page, 'photo');
  await button(page, 'Zoom in').click();
  await expect(enlarged).toHaveJSProperty('width', Math.round(page.viewportSize()!.width * 2.5));
  await button(page, 'Close').click();

  const [thread] = (await staff.api.threads.list()).items;
  await staff.api.threads.send(thread.id, { body: 'We do, every weekend.' });
  await expect(text(page, 'We do, every weekend.')).toBeInViewport();
  await inspect(page, 'thread');

  await button(page, 'Back').click();
  await staff.api.threads.send(thread.id, { body: 'See you on Saturday!' });
  await page.goto('/messages');
  await expect(link(page, /Slate Heron.*Unread/)).toBeVisible();
  await expect(page.getByLabel('Messages, 1 unread')).toBeVisible();
  await inspect(page, 'messages');
  await link(page, /Slate Heron/).click();
  await expect(page.getByRole('log')).toContainText('See you on Saturday!');
  await button(page, 'Back').click();
  await expect(text(page, 'Unread')).toHaveCount(0);
});

test('a send whose answer is lost is kept and posts once; the 21st in an hour gets a notice', async ({
  page,
  guide,
}) => {
  const { id, visitor } = await cast(guide);
  const thread = await visitor.api.threads.start(id);
  for (let count = 1; count < 20; count++)
    await visitor.api.threads.send(thread.id, { body: `Question ${count}` });
  await visit(page, `/threads/${thread.id}`, { as: visitor });
  await expect(page.getByRole('log').getByText('Question 19')).toBeInViewport();

  await page.route('**/messages', async (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    await route.fetch();
    await route.abort();
  });
  await box(page, 'Message').fill('The last question');
  await button(page, 'Send').click();
  await expect(text(page, /may not have arrived/)).toBeVisible();
  await inspect(page, 'thread-failed');
  await page.unrouteAll();
  await button(page, 'Send').click();
  await expect(box(page, 'Message')).toHaveValue('');
  expect((await visitor.api.threads.messages(thread.id)).items).toHaveLength(20);

  await box(page, 'Message').fill('One more');
  await button(page, 'Send').click();
  await expect(text(page, /You can send 20 messages an hour/)).toBeVisible();
  await page.reload();
  await expect(box(page, 'Message')).toHaveValue('One more');
  await expect(text(page, /Try again at \d/)).toBeVisible();
});

test('a new message leaves a reader where they are, and follows one who is at the end', async ({
  page,
  guide,
}) => {
  const { id, visitor, staff } = await cast(guide);
  const thread = await visitor.api.threads.start(id);
  for (let count = 1; count < 16; count++)
    await visitor.api.threads.send(thread.id, { body: `Question ${count}.` });
  const message = (words: string) => page.getByRole('log').getByText(words);
  await visit(page, `/threads/${thread.id}`, { as: visitor });
  await expect(message('Question 15.')).toBeInViewport();
  await staff.api.threads.send(thread.id, { body: 'First answer' });
  await expect(message('First answer')).toBeInViewport();

  await message('Question 1.').scrollIntoViewIfNeeded();
  await staff.api.threads.send(thread.id, { body: 'Second answer' });
  await expect(button(page, 'New message')).toBeVisible();
  await expect(message('Question 1.')).toBeInViewport();
  await button(page, 'New message').click();
  await expect(message('Second answer')).toBeInViewport();
});

test('an administrator answers as the winery, and hides a message', async ({ page, guide }) => {
  const { id, visitor } = await cast(guide);
  const thread = await visitor.api.threads.start(id);
  await visitor.api.threads.send(thread.id, {
    body: `Rude words at https://example.com/${'long'.repeat(30)}`,
  });
  await visit(page, `/threads/${thread.id}`, { as: guide.admin });
  await button(page, 'Hide message').click();
  await expect(button(page, 'Restore message')).toBeVisible();
  await box(page, 'Message').fill('Please keep it civil.');
  await button(page, 'Send').click();
  await expect(box(page, 'Message')).toHaveValue('');
  await inspect(page, 'thread-admin');
  expect((await visitor.api.threads.messages(thread.id)).items).toMatchObject([
    { hidden: true, body: '' },
    { senderName: 'Slate Heron Cellars', body: 'Please keep it civil.' },
  ]);
});
