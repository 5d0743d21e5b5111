import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** Explains a client error. A server error is logged and its details are withheld. */
export function handleRequestError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const statusCode = error.statusCode ?? 500;
  if (statusCode < 500) return reply.code(statusCode).send({ message: error.message });
  request.log.error({ err: error }, 'Request failed');
  return reply.code(statusCode).send({ message: 'The server could not complete the request' });
}
