export type CardsTables = unknown;
