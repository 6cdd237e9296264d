import { KIND_NAMES, classifyTransaction } from '@florin/contract';
import { inLondon } from '#lib/time/clock';
import type { Config } from '#lib/settings/config';

export const formatKind = (entry: Parameters<typeof classifyTransaction>[0]) =>
  KIND_NAMES[classifyTransaction(entry)];

/** What every document says of who issued it. */
export interface Issuer {
  smallPrint: string;
  /** Set in the sandbox, so that play money never passes for the real thing. */
  warning?: string;
  publicUrl: string;
}

export const describeIssuer = ({ operator, sandbox, publicUrl }: Config): Issuer => ({
  smallPrint: [`${operator.name}, ${operator.address}.`, operator.regulatoryNote ?? '']
    .join(' ')
    .trim(),
  warning: sandbox && 'Play money. This is a sandbox, and no real money has moved.',
  publicUrl,
});

/** 6 January 2027, 14:05 GMT */
export const formatDateTime = (time: Date | string) =>
  inLondon(time).toFormat('d MMMM yyyy, HH:mm ZZZZ');
