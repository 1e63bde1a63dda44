import {ApiError} from '../../models';
import type {Router, ServerContext} from '../context';
import {getSpot, spotParamsSchema} from '../spots/lookup';
import {createForecastResponseCache} from './response-cache';

export function registerForecastRoutes(
  router: Router,
  context: ServerContext,
): void {
  const cache = createForecastResponseCache(context, router.log);

  router.get(
    '/spots/:id/observations',
    // The cache holds compressed bodies.
    {schema: {params: spotParamsSchema}, compress: false},
    async (request, reply) => {
      const {user, params} = request;
      const bodies = await cache.getResponseBodies(
        getSpot(context, params.id),
        user.tier,
      );
      if (!bodies) {
        throw new ApiError(
          'forecast_unavailable',
          `The source failed, and spot ${params.id} has no cached forecast`,
        );
      }
      reply
        .type('application/json; charset=utf-8')
        .header('Vary', 'Accept-Encoding');
      return request.encodings(['gzip'])
        ? reply.header('Content-Encoding', 'gzip').send(bodies.gzip)
        : reply.send(bodies.identity);
    },
  );
}
