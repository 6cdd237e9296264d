import type { Feature } from '@florin/contract';
import { isFiat, type Asset } from '@florin/money';
import { ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { refuse, type Outcome } from '#lib/refusal';

export const requireFeature = ({ config }: Context, feature: Feature): Outcome =>
  config.features.includes(feature)
    ? ok()
    : refuse('feature_unavailable', 'This service does not offer that.');

export const requireAsset = (context: Context, asset: Asset): Outcome =>
  isFiat(asset) ? ok() : requireFeature(context, 'crypto');
