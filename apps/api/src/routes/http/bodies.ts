import { Transform, type Readable } from 'node:stream';
import multipart from '@fastify/multipart';
import type { TSchema } from '@sinclair/typebox';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { paced } from '#lib/concurrency/long-work';
import { RefusalError } from '#lib/refusal';
import { watchForHangUp } from './hang-up';
import { TOO_LARGE, TOO_SLOW, UNREADABLE } from './problem';
import { toValidationRefusal } from './validation';

export const MAX_JSON_BYTES = 64 * 1024;
const MAX_FORM_FILES = 2;

/** In each period, an unfinished body must grow by `MIN_BYTES_A_PERIOD`: about 70 kbit/s. */
export const BODY_PERIOD_MS = 15_000;
const MIN_BYTES_A_PERIOD = 128 * 1024;

/** JSON only. An empty body is no body, since many clients send the header on every call. */
export function acceptJson(app: FastifyInstance) {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    (request, body: string, done) => {
      if (body === '') return done(null, undefined);
      void parse(request, body, (error, value: unknown) =>
        done(
          error && new RefusalError({ ...UNREADABLE, detail: 'The body is not valid JSON.' }),
          value,
        ),
      );
    },
  );
}

/** A `preParsing` hook that limits a JSON body's size and slowness, unless it has all arrived. */
export function guardJson(
  request: FastifyRequest,
  _reply: FastifyReply,
  payload: Readable,
  done: (error: null, payload: Readable) => void,
) {
  done(null, request.raw.complete ? payload : guardStream(request, MAX_JSON_BYTES));
}

/** Hands the body over as a stream, whatever type the sender gave it. */
export function acceptFile(scope: FastifyInstance, limit: number) {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', async (request: FastifyRequest) => {
    refuseIfDeclaredOver(request, limit);
    return guardStream(request, limit);
  });
}

/** Leaves the form unread until `readForm`, so that one which waits in a queue takes no memory. */
export async function acceptForm(scope: FastifyInstance, fileSize: number) {
  scope.removeAllContentTypeParsers();
  await scope.register(multipart, {
    limits: { fileSize, files: MAX_FORM_FILES, fields: 20, fieldSize: 4096 },
  });
  scope.addHook('preValidation', async request =>
    refuseIfDeclaredOver(request, fileSize * MAX_FORM_FILES + MAX_JSON_BYTES),
  );
}

/** Reads a form and checks it against its schema: text fields as strings, files as buffers. */
export async function readForm(request: FastifyRequest, schema: TSchema, fileSize: number) {
  const form = await new Promise((resolve, reject) => {
    watchBody(request, reject);
    readParts(request, fileSize).then(resolve, ({ statusCode }: { statusCode?: number }) =>
      reject(new RefusalError(statusCode === 413 ? TOO_LARGE : UNREADABLE)),
    );
  });
  const checked: unknown = request.compileValidationSchema(schema, 'body')(form);
  if (checked === true) return form;
  const { error: validation } = checked as { error: [] };
  throw new RefusalError(toValidationRefusal({ validation, validationContext: 'body' }));
}

/** Copies files into one buffer as they arrive. Joining the chunks later takes twice the memory. */
async function readParts(request: FastifyRequest, fileSize: number) {
  const form: Record<string, unknown> = {};
  const files = Buffer.alloc(
    Number(request.headers['content-length'] ?? fileSize * MAX_FORM_FILES),
  );
  let end = 0;
  for await (const part of request.parts()) {
    const start = end;
    if (part.type === 'file')
      for await (const chunk of paced<Buffer>(part.file)) end += chunk.copy(files, end);
    form[part.fieldname] = part.type === 'file' ? files.subarray(start, end) : part.value;
  }
  return form;
}

/** Returns the body as a stream that fails if it is too large, too slow or cut off. */
function guardStream(request: FastifyRequest, limit: number) {
  let bytes = 0;
  const counted = new Transform({
    transform(chunk: Buffer, _encoding, next) {
      bytes += chunk.length;
      next(bytes > limit ? new RefusalError(TOO_LARGE) : null, chunk);
    },
  });
  watchBody(request, error => counted.destroy(error));
  // An error before anyone is reading would crash Node if unhandled. The reader still gets it.
  return request.raw.pipe(counted).on('error', () => undefined);
}

/** Calls `fail` if the caller hangs up or sends too slowly before the body has been read. */
function watchBody(request: FastifyRequest, fail: (error: Error) => void) {
  const { raw, socket } = request;
  const hungUp = watchForHangUp(request);
  const onHangUp = () => stop(hungUp.reason as Error);
  let bytesBefore = socket.bytesRead;
  const timer = setInterval(() => {
    const arrived = socket.bytesRead - bytesBefore;
    bytesBefore = socket.bytesRead;
    // If there are unread bytes, the server is the slow side, and the caller is not to blame.
    if (!raw.complete && raw.readableLength === 0 && arrived < MIN_BYTES_A_PERIOD)
      stop(new RefusalError(TOO_SLOW));
  }, BODY_PERIOD_MS).unref();

  function stop(error?: Error) {
    clearInterval(timer);
    hungUp.removeEventListener('abort', onHangUp);
    if (error) fail(error);
  }
  raw.once('end', stop);
  hungUp.addEventListener('abort', onHangUp);
  if (hungUp.aborted) onHangUp();
}

function refuseIfDeclaredOver(request: FastifyRequest, limit: number) {
  if (Number(request.headers['content-length']) > limit) throw new RefusalError(TOO_LARGE);
}
