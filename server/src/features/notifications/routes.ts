import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import { listNotifications } from './list-notifications.js';
import { markAllNotificationsRead, markNotificationRead } from './mark-read.js';
import { notificationSchema } from './schemas.js';

export const notificationRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/notifications',
      operationId: 'listNotifications',
      summary: 'List notifications, newest first',
      access: 'member',
      query: pageQuerySchema,
      response: createPageSchema(notificationSchema),
    },
    ({ db }, { user, query }) => listNotifications(db, user.id, query.page),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/notifications/read',
      operationId: 'markAllNotificationsRead',
      summary: 'Mark every notification as read',
      access: 'member',
    },
    ({ db }, { user }) => markAllNotificationsRead(db, user.id),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/notifications/:id/read',
      operationId: 'markNotificationRead',
      summary: 'Mark one notification as read',
      access: 'member',
      params: idParamsSchema,
    },
    ({ db }, { user, params }) => markNotificationRead(db, user.id, params.id),
  ),
];
