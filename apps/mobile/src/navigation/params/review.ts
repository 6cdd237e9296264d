export type ReviewParams = Record<never, never>;
