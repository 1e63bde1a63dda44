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
    {schema: {params: spotParamsSchema}},
    async ({user, params}, reply) => {
      const body = await cache.getResponseBody(
        getSpot(context, params.id),
        user.tier,
      );
      if (!body) {
        throw new ApiError(
          'forecast_unavailable',
          `The source failed, and spot ${params.id} has no cached forecast`,
        );
      }
      return reply.type('application/json; charset=utf-8').send(body);
    },
  );
}
