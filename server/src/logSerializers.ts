import type { FastifyError, FastifyRequest } from 'fastify';

/** Allowlists what is logged, because URLs, addresses and error messages can hold user data. */
export const LOG_SERIALIZERS = {
  req: ({ method, routeOptions }: FastifyRequest): object => ({ method, route: routeOptions.url }),
  // A PostgreSQL error quotes the rejected value in its message and its detail.
  err: ({ name, code, stack = '' }: FastifyError): object => ({
    name,
    code,
    frames: stack.split('\n').filter((line) => /^\s+at .*:\d+:\d+\)?$/.test(line)),
  }),
};
