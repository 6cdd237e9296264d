import { notificationsApi } from '@florin/contract';
import {
  listNotifications,
  markRead,
  watchNotifications,
} from '#service/notifications/notifications.service';
import { route } from './http/route';

export const notificationsRoutes = [
  route(notificationsApi.list, ({ context, caller, query }) =>
    listNotifications(context, caller.id, query),
  ),
  route(notificationsApi.watch, ({ context, caller, query }) =>
    watchNotifications(context, caller.id, query.after),
  ),
  route(notificationsApi.markRead, ({ context, caller, body }) =>
    markRead(context, caller.id, body.upTo),
  ),
];
