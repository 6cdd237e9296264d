import type { Endpoint } from '@florin/contract';
import { succeed } from '#testing/client';
import { formatRoute, takesFile, type Call } from './calls';
import { FIELDS, IDS, SPECIAL, type Maker } from './samples';
import type { World } from './world';

/**
 * A call that this route accepts, made from its schemas: each required field gets the sample for
 * its name, and an `:id` gets the first item of the list above it. `samples.ts` has the exceptions.
 */
export async function buildExample(usual: World, endpoint: Endpoint): Promise<Call> {
  const special = (await SPECIAL[formatRoute(endpoint)]?.(usual)) ?? {};
  const world = { ...usual, owner: special.who ?? usual.owner };
  const who = chooseCaller(world, endpoint);
  const list = endpoint.path.split('/:')[0]!;
  const firstListed = async () => (await succeed((who ?? world.owner).get(list))).items[0].id;
  const fields = { ...FIELDS, id: IDS[list] ?? firstListed };
  const part = (name: 'params' | 'query' | 'body') =>
    endpoint[name] && fill(world, fields, endpoint[name], special[name]);
  return {
    endpoint,
    who,
    params: await part('params'),
    query: await part('query'),
    body: takesFile(endpoint) ? special.body : await part('body'),
    headers: special.headers,
  };
}

function chooseCaller({ owner, reviewer }: World, { access }: Endpoint) {
  if (access === 'public' || access === 'sandboxKey') return undefined;
  return access === 'reviewer' ? reviewer : owner;
}

async function fill(world: World, fields: Record<string, Maker>, schema: any, given = {}) {
  const filled: Record<string, unknown> = { ...given };
  for (const name of schema.required ?? []) {
    const field = schema.properties[name];
    if (name in filled) continue;
    filled[name] = fields[name]
      ? await fields[name](world)
      : field.properties
        ? await fill(world, fields, field)
        : makePlainValue(field);
  }
  return filled;
}

function makePlainValue(field: any) {
  if (field.enum) return field.enum[0];
  if (field.title === 'Amount') return '5';
  if (field.format === 'date') return new Date().toISOString().slice(0, 10);
  if (field.type === 'integer') return field.minimum ?? 1;
  return field.type === 'boolean' ? false : 'Example';
}
