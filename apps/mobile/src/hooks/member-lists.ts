import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  LIST_TOO_LARGE,
  MEMBER_LIST_LIMITS,
  type ListChoices,
  type ListFormat,
  type ListReport,
} from '@winery-guide/schemas';
import { pickFile, saveFile } from '@/lib/device/files';
import { PERSONAL } from '@/lib/query-client';
import { api } from '@/stores/api';

export interface ListFile {
  data: string;
  pickedAt: number;
}

const MEDIA_TYPES: Record<ListFormat, string> = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

export async function pickList(): Promise<ListFile | undefined> {
  const picked = await pickFile(['csv', 'xlsx', 'tsv', 'txt'], MEMBER_LIST_LIMITS.uploadBytes);
  if (!picked) return undefined;
  if (picked.base64 === undefined) throw new Error(LIST_TOO_LARGE);
  return { data: picked.base64, pickedAt: Date.now() };
}

/** Each preview uploads the file, so it is asked for only when a choice changes it. */
export function useListPreview(
  { data, pickedAt }: ListFile,
  { columns, update }: ListChoices,
): UseQueryResult<ListReport> {
  return useQuery({
    queryKey: [PERSONAL, 'member list', pickedAt, columns, update],
    queryFn: () => api().memberLists.upload({ data, columns, update, dryRun: true }),
    placeholderData: keepPreviousData,
    staleTime: 'static',
    refetchInterval: false,
    structuralSharing: false,
    gcTime: 0,
  });
}

export function importList({ data }: ListFile, choices: ListChoices): Promise<ListReport> {
  return api().memberLists.upload({ data, ...choices });
}

/** Gives how many wineries were saved, or nothing when the user cancels. */
export async function downloadList(format: ListFormat): Promise<number | undefined> {
  const { wineries, data } = await api().memberLists.download(format);
  // To the second, since a phone will not save over a file.
  const moment = new Date().toISOString().slice(0, 19).replace('T', '-').replaceAll(':', '');
  return (await saveFile(`wineries-${moment}.${format}`, MEDIA_TYPES[format], data)) ? wineries : undefined;
}
