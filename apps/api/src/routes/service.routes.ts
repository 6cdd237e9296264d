import { serviceApi } from '@florin/contract';
import { sql } from 'kysely';
import { audit } from '#service/audit/audit.service';
import { route } from './http/route';

export const serviceRoutes = [
  route(serviceApi.health, ({ context }) =>
    sql`select 1`.execute(context.db).then(() => ({ status: 'ok' })),
  ),
  route(
    serviceApi.info,
    ({
      context: {
        config: { mode, features, publicUrl, operator },
      },
    }) => ({ mode, features, publicUrl, operator }),
  ),
  route(serviceApi.audit, ({ context }) => audit(context)),
];
