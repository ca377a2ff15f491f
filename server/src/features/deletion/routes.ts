import { defineRoute } from '../../http/route.js';
import { deleteAccount } from './delete-account.js';
import { getDeletionPreview } from './get-deletion-preview.js';
import { deletionPreviewSchema } from './schemas.js';

export const deletionRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/me/deletion-preview',
      operationId: 'getDeletionPreview',
      summary: 'Get what blocks data deletion, and what it would do',
      access: 'member',
      response: deletionPreviewSchema,
    },
    ({ db, clock }, { user }) => getDeletionPreview(db, user.id, clock.getCurrentTime()),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/me',
      operationId: 'deleteAccount',
      summary: "Cancel the member's listings, close their wallet and erase their personal data",
      access: 'member',
      errorStatuses: [409],
    },
    (dependencies, { user }) => deleteAccount(dependencies, user.id),
  ),
];
