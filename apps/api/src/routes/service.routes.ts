import { serviceApi } from '@florin/contract';
import { audit } from '#service/audit/audit.service';
import { checkHealth } from '#service/health/health.service';
import { route } from './http/route';

export const serviceRoutes = [
  route(serviceApi.health, ({ context }) => checkHealth(context)),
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
