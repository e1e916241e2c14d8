import { WATKINS_GLEN } from '@winery-guide/client/testing';
import { SECTIONS } from '@winery-guide/schemas';
import { RECORDS } from '../../../testing/samples';
import { ADMINS, ANY_STAFF, hiding, KEEPERS } from './who';

export const profile = { name: 'Edited', town: 'Watkins Glen', ...WATKINS_GLEN };

export const wineries = () => ({
  'POST /wineries': { may: ANY_STAFF, body: profile },
  'PUT /wineries/{wineryId}': { may: KEEPERS, body: profile },
  'DELETE /wineries/{wineryId}': { may: KEEPERS },
  'POST /wineries/{wineryId}/publish': { may: KEEPERS },
  'POST /wineries/{wineryId}/unpublish': { may: KEEPERS },
  ...hiding('/wineries/{wineryId}'),
  'GET /managed-wineries': { may: ANY_STAFF },
  'GET /managed-wineries/counts': { may: ANY_STAFF },
  'POST /wineries/{wineryId}/confirm-hours': { may: KEEPERS },
  'PUT /wineries/{wineryId}/photos/{photoId}': { may: KEEPERS, body: { first: true } },
  'DELETE /wineries/{wineryId}/photos/{photoId}': { may: KEEPERS },
  'POST /managed-wineries/publish': { may: ADMINS, body: ({ wineryId }) => ({ ids: [wineryId] }) },
  ...Object.assign(
    {},
    ...SECTIONS.map((section) => ({
      [`POST /wineries/{wineryId}/${section}`]: { may: KEEPERS, body: RECORDS[section] },
      [`PUT /wineries/{wineryId}/${section}/{recordId}`]: { may: KEEPERS, body: RECORDS[section] },
      [`DELETE /wineries/{wineryId}/${section}/{recordId}`]: { may: KEEPERS },
      ...hiding(`/wineries/{wineryId}/${section}/{recordId}`),
    })),
  ),
});
