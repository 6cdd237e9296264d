import { activityApi } from '@florin/contract';
import { listTransactions } from '#service/activity/activity.service';
import { route } from './http/route';

export const activityRoutes = [
  route(activityApi.list, ({ context, caller, query }) =>
    listTransactions(context, caller.id, query),
  ),
];
