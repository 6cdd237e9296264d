import { ASSETS, CRYPTO_ASSETS, FIAT_ASSETS } from '@florin/money';
import { Type, type TProperties, type TSchema } from '@sinclair/typebox';

export const oneOf = <const T extends string>(values: readonly T[]) =>
  Type.Unsafe<T>({ type: 'string', enum: values });

/** Written as a list of types, which serialises far faster than `anyOf`. */
export const nullable = <T extends TSchema>(schema: T) => {
  const keywords: Record<string, unknown> = schema;
  const values: unknown[] | undefined = Array.isArray(keywords.enum) ? keywords.enum : undefined;
  return Type.Unsafe<T['static'] | null>({
    ...keywords,
    type: [keywords.type, 'null'],
    ...(values && { enum: [...values, null] }),
  });
};

export const Id = Type.String({ format: 'uuid' });
export const ById = Type.Object({ id: Id });
export const Instant = Type.String({ description: 'ISO 8601, in UTC' });
export const Day = Type.String({ format: 'date', description: 'YYYY-MM-DD' });
export const Amount = Type.String({ title: 'Amount', description: 'A plain decimal: "40.50"' });
export const AssetCode = oneOf(ASSETS);
export const FiatCode = oneOf(FIAT_ASSETS);
export const CryptoCode = oneOf(CRYPTO_ASSETS);

/** Text that is not empty, and not only spaces. */
export const NonBlankText = (maxLength: number) => Type.String({ maxLength, pattern: '\\S' });

export const MAX_PAGE_SIZE = 200;
export const DEFAULT_PAGE_SIZE = 50;

export const PageQuery = <T extends TProperties>(filters: T) =>
  Type.Object({
    limit: Type.Optional(Type.Integer({ minimum: 1, maximum: MAX_PAGE_SIZE })),
    cursor: Type.Optional(Type.String({ maxLength: 500 })),
    ...filters,
  });

export const Page = <T extends TSchema>(item: T) =>
  Type.Object({ items: Type.Array(item), nextCursor: nullable(Type.String()) });

export interface Page<T> {
  items: T[];
  nextCursor: string | null;
}

/** The fields that every money call returns. `transactionId` leads to its receipt. */
export const TransactionResult = Type.Object({
  id: Type.String(),
  status: Type.String(),
  transactionId: Id,
});
