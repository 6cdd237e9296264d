import { Type, type Static } from '@sinclair/typebox';
import { FEATURES, endpoint } from './endpoint';
import { nullable, oneOf } from './shapes';

export const ServiceInfo = Type.Object({
  mode: oneOf(['sandbox', 'live']),
  features: Type.Array(oneOf(FEATURES)),
  publicUrl: Type.String(),
  operator: Type.Object({
    name: Type.String(),
    address: Type.String(),
    regulatoryNote: nullable(Type.String()),
    termsUrl: nullable(Type.String()),
    privacyUrl: nullable(Type.String()),
  }),
});
export type ServiceInfo = Static<typeof ServiceInfo>;

export const serviceApi = {
  health: endpoint({
    method: 'GET',
    path: '/health',
    access: 'public',
    summary: 'Answers 200 once it can serve',
    response: Type.Object({ status: Type.String() }),
  }),
  info: endpoint({
    method: 'GET',
    path: '/service',
    access: 'public',
    summary: 'The mode, the features on offer and the operator',
    response: ServiceInfo,
  }),
  audit: endpoint({
    method: 'GET',
    path: '/admin/audit',
    work: 'export',
    access: 'reviewer',
    summary: 'The books, recomputed from the entries',
    response: Type.Object({ ok: Type.Boolean(), problems: Type.Array(Type.String()) }),
  }),
};
