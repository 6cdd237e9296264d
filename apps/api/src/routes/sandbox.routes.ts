import { sandboxApi } from '@florin/contract';
import { runDueWork } from '#jobs/runner';
import { forcePrice } from '#service/prices/feed.service';
import { advanceClock } from '#service/sandbox/clock.service';
import { addCustomer } from '#service/sandbox/customers.service';
import { armFault } from '#service/sandbox/faults.service';
import { depositPlayMoney } from '#service/sandbox/play-money.service';
import { route } from './http/route';

export const sandboxRoutes = [
  route(sandboxApi.addCustomer, ({ context, body }) => addCustomer(context, body)),
  route(sandboxApi.deposit, ({ context, operation, body }) =>
    depositPlayMoney(context, operation, body),
  ),
  route(sandboxApi.advanceClock, async ({ context, body }) =>
    (await advanceClock(context, body.advanceSeconds))
      .asyncMap(() => runDueWork(context))
      .map(() => ({ now: context.clock.now().toISOString() })),
  ),
  route(sandboxApi.holdPrice, ({ context, params: { asset }, body: { gbp } }) =>
    forcePrice(context, { asset, gbp })
      .map(() => runDueWork(context))
      .map(() => ({ asset, gbp })),
  ),
  route(sandboxApi.addFault, ({ context, body }) => armFault(context, body)),
];
