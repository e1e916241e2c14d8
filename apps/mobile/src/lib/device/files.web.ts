import type { PickedFile } from './files';

function base64Of(file: File): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(',')[1] ?? '');
    reader.onerror = () => reject(new Error('That file could not be read. Choose it again.'));
    reader.readAsDataURL(file);
  });
}

export async function pickFile(extensions: string[], mostBytes: number): Promise<PickedFile | undefined> {
  const accept = extensions.map((extension) => `.${extension}`).join();
  // Safari tells of a choice only while the input is in the page.
  const input = document.body.appendChild(
    Object.assign(document.createElement('input'), { type: 'file', accept, hidden: true }),
  );
  await new Promise((resolve) => {
    for (const event of ['change', 'cancel']) input.addEventListener(event, resolve);
    input.click();
  });
  input.remove();
  const file = input.files?.[0];
  return file && { base64: file.size > mostBytes ? undefined : await base64Of(file) };
}

export async function saveFile(name: string, mediaType: string, base64: string): Promise<boolean> {
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  const href = URL.createObjectURL(new Blob([bytes], { type: mediaType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
  return true;
}
