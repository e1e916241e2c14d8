import type { ListRow } from '@winery-guide/schemas';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';
import type { ListFile } from '@/hooks/member-lists';
import { ImportResult } from './ImportResult';
import { ListImport } from './ListImport';
import { ListStart } from './ListStart';

type Stage = { file?: ListFile; result?: { rows: ListRow[]; published: boolean } };

export function MemberListScreen(): ReactElement {
  const [{ file, result }, setStage] = useState<Stage>({});
  const startOver = (): void => setStage({});
  return (
    <Screen title="Member list">
      {!file && !result && <ListStart onPick={(picked) => setStage({ file: picked })} />}
      {file && (
        <ListImport
          file={file}
          onCancel={startOver}
          onImported={({ rows }, published) => setStage({ result: { rows, published } })}
        />
      )}
      {result && <ImportResult {...result} onDone={startOver} />}
    </Screen>
  );
}
