import type { FastifyRequest } from 'fastify';
import { readConfirmation } from '#service/auth/confirmation.service';
import { readHeader } from './access';

/** Reads the PIN that confirmed this call, so a service can check that it has not changed since. */
export const readPin = (request: FastifyRequest) =>
  readConfirmation(readHeader(request, 'confirmation')).pin;
