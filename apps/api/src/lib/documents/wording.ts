import { KIND_NAMES, kindOf } from '@florin/contract';
import { inLondon } from '#lib/clock';
import type { Config } from '#lib/config';

export const kindNameOf = (entry: Parameters<typeof kindOf>[0]) => KIND_NAMES[kindOf(entry)];

/** What every document says of who issued it. */
export interface Issuer {
  smallPrint: string;
  /** Set in the sandbox, so that play money never passes for the real thing. */
  warning?: string;
  publicUrl: string;
}

export const issuerOf = ({ operator, sandbox, publicUrl }: Config): Issuer => ({
  smallPrint: [`${operator.name}, ${operator.address}.`, operator.regulatoryNote ?? '']
    .join(' ')
    .trim(),
  warning: sandbox && 'Play money. This is a sandbox, and no real money has moved.',
  publicUrl,
});

/** 6 January 2027, 14:05 GMT */
export const showMoment = (time: Date | string) =>
  inLondon(time).toFormat('d MMMM yyyy, HH:mm ZZZZ');
