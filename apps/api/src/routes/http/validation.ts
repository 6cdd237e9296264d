import type { TObject } from '@sinclair/typebox';
import { Ajv, type ErrorObject } from 'ajv';
import addFormats from 'ajv-formats';
import type { FastifyError, FastifySchemaCompiler } from 'fastify';
import { ok } from 'neverthrow';
import { inLondon } from '#lib/time/clock';
import { UUID } from '#lib/database/paging';
import { invalidField, type Outcome, type Refusal } from '#lib/refusal';

type Query = Record<string, unknown>;

const MAX_DEPTH = 12;

/** PostgreSQL can store neither a NUL nor half of a surrogate pair. */
const UNSTORABLE = /[\0\p{Surrogate}]/u;

function newAjv(coerceTypes: boolean) {
  const ajv = new Ajv({ coerceTypes, strict: false, verbose: true });
  addFormats(ajv);
  // The stock formats let through a "urn:uuid:" prefix and the year 0, which PostgreSQL refuses.
  ajv.addFormat('uuid', UUID);
  ajv.addFormat('date', text => /^[12]\d{3}-\d\d-\d\d$/.test(text) && inLondon(text).isValid);
  return ajv;
}

/** A body is never coerced: the JSON number 0.1 must not pass for an amount. */
export function validatorCompiler(): FastifySchemaCompiler<object> {
  const [exact, coercing] = [newAjv(false), newAjv(true)];
  return ({ schema, httpPart }) => {
    // Compiled on first use, which keeps start-up short.
    let validate: ReturnType<Ajv['compile']> | undefined;
    return (data: unknown) => {
      validate ??= (httpPart === 'body' ? exact : coercing).compile(schema);
      if (httpPart === 'querystring') dropBlankFilters(schema as TObject, data as Query);
      return validate(data) ? true : { error: validate.errors ?? [] };
    };
  };
}

/**
 * Treats an empty filter, as in `?type=&from=`, as absent. An empty boolean such as `?dryRun` is
 * left to fail validation, so that it is never taken for false.
 */
function dropBlankFilters({ properties }: TObject, query: Query) {
  for (const [name, { type }] of Object.entries(properties)) {
    if (query[name] === '' && type !== 'boolean') query[name] = undefined;
  }
}

export function checkStorable(value: unknown, field = 'request', depth = 0): Outcome {
  if (typeof value === 'string') {
    return UNSTORABLE.test(value)
      ? invalidField(field, `${field} holds a character that is not text.`)
      : ok();
  }
  if (typeof value !== 'object' || value === null || Buffer.isBuffer(value)) return ok();
  if (depth === MAX_DEPTH) return invalidField(field, `${field} is nested too deeply.`);
  for (const [key, inner] of Object.entries(value)) {
    const checked = checkStorable(key).andThen(() =>
      checkStorable(inner, Array.isArray(value) ? field : key, depth + 1),
    );
    if (checked.isErr()) return checked;
  }
  return ok();
}

export function toValidationRefusal({
  validation,
  validationContext,
}: Pick<FastifyError, 'validation' | 'validationContext'>): Refusal {
  const error = validation?.[0] as ErrorObject;
  if (validationContext === 'params' && error.params.format === 'uuid') {
    return { code: 'not_found', detail: 'We could not find that.' };
  }
  const path = [
    ...error.instancePath.split('/'),
    error.params.missingProperty as string | undefined,
  ];
  const field = path.filter(Boolean).join('.') || (validationContext ?? 'request');
  const isAmount = error.parentSchema?.title === 'Amount';
  return {
    code: isAmount ? 'invalid_amount' : 'invalid_request',
    detail: `${field} ${isAmount ? 'must be a decimal in quotes, such as "40.50"' : describeViolation(error)}.`,
    extra: { field },
  };
}

function describeViolation({ keyword, params, message, parentSchema }: ErrorObject) {
  if (keyword === 'required') return 'is required';
  if (keyword === 'enum')
    return `must be one of ${(params.allowedValues as string[]).filter(Boolean).join(', ')}`;
  if (keyword === 'maxLength') return `must be at most ${params.limit} characters`;
  if (keyword === 'minLength') return `must be at least ${params.limit} characters`;
  if (keyword === 'format' && params.format === 'date')
    return 'must be a real date, written YYYY-MM-DD';
  if (keyword !== 'pattern') return message;
  if (params.pattern === '\\S') return 'must not be empty';
  return parentSchema?.description
    ? `must be ${parentSchema.description}`
    : 'is not in the right form';
}
