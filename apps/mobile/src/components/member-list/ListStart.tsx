import { useMutation } from '@tanstack/react-query';
import type { ListFormat } from '@winery-guide/schemas';
import type { ReactElement } from 'react';
import { Action } from '@/components/ui/Action';
import { Body, Card } from '@/components/ui/Layout';
import { Fact, Heading, Muted } from '@/components/ui/Words';
import { downloadList, pickList, type ListFile } from '@/hooks/member-lists';
import { failureText, notify } from '@/lib/notices';
import { counted } from '@/lib/wording';
import { useOnline } from '@/stores/connectivity';

function Download({ format, label }: { format: ListFormat; label: string }): ReactElement {
  const { mutate, isPending } = useMutation({
    mutationFn: downloadList,
    onSuccess: (wineries) =>
      wineries !== undefined && notify(`Downloaded ${counted(wineries, 'winery', 'wineries')}.`),
  });
  return (
    <Action
      label={label}
      icon="file-download-outline"
      emphasis="tonal"
      busy={isPending}
      disabled={!useOnline()}
      onPress={() => mutate(format)}
    />
  );
}

export function ListStart({ onPick }: { onPick(file: ListFile | undefined): void }): ReactElement {
  const online = useOnline();
  const pick = (): void => void pickList().then(onPick, (error: unknown) => notify(failureText(error)));
  return (
    <Body>
      {!online && <Fact icon="cloud-off-outline">Importing and downloading need a connection.</Fact>}
      <Card>
        <Heading>Import a list</Heading>
        <Muted variant="bodyLarge">
          Take your members’ spreadsheet as it is, in Excel or CSV. You will see how it was read before
          anything is saved.
        </Muted>
        <Action
          label="Choose a file"
          icon="file-upload-outline"
          emphasis="filled"
          disabled={!online}
          onPress={pick}
        />
      </Card>
      <Card>
        <Heading>Download the guide</Heading>
        <Muted variant="bodyLarge">
          Every winery with its rooms and hours, to edit in a spreadsheet and import again. It includes drafts
          and private contact addresses.
        </Muted>
        <Download format="xlsx" label="Download for Excel" />
        <Download format="csv" label="Download as CSV" />
      </Card>
    </Body>
  );
}
