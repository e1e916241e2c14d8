import type { Flag } from './values';

export interface ImportTables {
  /** Where to invite a winery's staff. Kept apart from the winery, so that no visitor is sent it. */
  contacts: { wineryId: string; email: string };
  imports: {
    wineryId: string;
    /** JSON `Baselines`: what each list last said, which tells a changed cell from an edit in the guide. */
    baselines: string;
    /** Its list says that it is not for visitors, so publishing all imported drafts passes it over. */
    staysDraft: Flag;
  };
  /** JSON identities, by which a list's row is known not to be wanted. */
  deletedWineries: { id: string; identities: string };
}
