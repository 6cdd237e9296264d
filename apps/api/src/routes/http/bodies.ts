import { Transform, type Readable } from 'node:stream';
import multipart from '@fastify/multipart';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { RefusalError } from '#lib/refusal';
import { TOO_LARGE, UNREADABLE } from './problem';

export const MAX_JSON_BYTES = 64 * 1024;
const MAX_FORM_FILES = 2;

/** JSON only. An empty body is no body, since many clients send the header on every call. */
export function acceptJson(app: FastifyInstance) {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    (request, body: string, done) => {
      if (body === '') return done(null, undefined);
      parse(request, body, (error, value: unknown) =>
        done(
          error && new RefusalError({ ...UNREADABLE, detail: 'The body is not valid JSON.' }),
          value,
        ),
      );
    },
  );
}

/** Hands the body over as a stream, whatever type the sender gave it. */
export function acceptFile(scope: FastifyInstance, limit: number) {
  scope.removeAllContentTypeParsers();
  // A file refused part-way is read to its end, or its connection would hang.
  scope.addHook('onSend', async request => void request.raw.unpipe().resume());
  scope.addContentTypeParser('*', async (request: FastifyRequest, payload: Readable) => {
    refuseIfDeclaredOver(request, limit);
    let bytes = 0;
    const counted = new Transform({
      transform(chunk: Buffer, _encoding, next) {
        bytes += chunk.length;
        next(bytes > limit ? new RefusalError(TOO_LARGE) : null, chunk);
      },
    });
    payload.on('error', () => counted.destroy(new RefusalError(UNREADABLE)));
    // Its reader still sees the error; unheard before there is one, it would end the process.
    return payload.pipe(counted).on('error', () => payload.resume());
  });
}

/** Reads a form into the body: text fields as strings, files as buffers. */
export async function acceptForm(scope: FastifyInstance, fileSize: number) {
  scope.removeAllContentTypeParsers();
  await scope.register(multipart, {
    limits: { fileSize, files: MAX_FORM_FILES, fields: 20, fieldSize: 4096 },
  });
  scope.addHook('preValidation', async request => {
    refuseIfDeclaredOver(request, fileSize * MAX_FORM_FILES + MAX_JSON_BYTES);
    const form: Record<string, unknown> = {};
    try {
      for await (const part of request.parts()) {
        form[part.fieldname] = part.type === 'file' ? await part.toBuffer() : part.value;
      }
    } catch (error) {
      throw new RefusalError(
        (error as { statusCode?: number }).statusCode === 413 ? TOO_LARGE : UNREADABLE,
      );
    }
    request.body = form;
  });
}

function refuseIfDeclaredOver(request: FastifyRequest, limit: number) {
  if (Number(request.headers['content-length']) > limit) throw new RefusalError(TOO_LARGE);
}
