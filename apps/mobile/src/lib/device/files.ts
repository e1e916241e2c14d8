import { Directory, File } from 'expo-file-system';
import { discardCopy } from './photo-copies';

export interface PickedFile {
  /** Left out for a file past the limit. */
  base64?: string;
}

/** Lets the user choose a file. Gives nothing when they cancel. */
export async function pickFile(_extensions: string[], mostBytes: number): Promise<PickedFile | undefined> {
  // Any file may be chosen, since Android's providers disagree on the media type of a CSV file.
  const { result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
  if (!file) return undefined;
  try {
    return { base64: file.size > mostBytes ? undefined : await file.base64() };
  } finally {
    discardCopy(file.uri);
  }
}

/** Saves into a folder that the user chooses. False when they cancel. */
export async function saveFile(name: string, mediaType: string, base64: string): Promise<boolean> {
  const folder = await Directory.pickDirectoryAsync().catch((error: { code?: string }) => {
    if (!error.code?.endsWith('_CANCELLED')) throw error;
  });
  folder?.createFile(name, mediaType).write(base64, { encoding: 'base64' });
  return Boolean(folder);
}
