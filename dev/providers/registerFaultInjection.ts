import type { FastifyInstance } from 'fastify';

/** `down` answers 503, `malformed` answers 200 with HTML, and `timeout` never answers. */
export type ProviderFault = 'down' | 'malformed' | 'timeout';

/** Returns a map from path prefix to fault, which applies to requests from then on. */
export function registerFaultInjection(app: FastifyInstance): Map<string, ProviderFault> {
  const faults = new Map<string, ProviderFault>();
  app.addHook('onRequest', (request, reply, continueRequest) => {
    const fault = [...faults].find(([pathPrefix]) => request.url.startsWith(pathPrefix))?.[1];
    if (fault === undefined) continueRequest();
    if (fault === 'down') reply.code(503).send('Service Unavailable');
    if (fault === 'malformed')
      reply.type('text/html').send('<html><body>Maintenance</body></html>');
  });
  return faults;
}
