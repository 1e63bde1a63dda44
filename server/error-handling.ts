import type {FastifyError} from 'fastify';
import {API_ERROR_STATUSES, ApiError} from '../models';
import type {Router} from './context';

const MAX_MESSAGE_LENGTH = 500;

/** Omits fields such as PostgreSQL's `detail`, which quotes row values. */
export function serializeError(error: FastifyError) {
  return {
    type: error.name,
    code: error.code,
    message: error.message,
    stack: error.stack ?? '',
  };
}

/** Gives every error response the body `{code, message}`. */
export function registerErrorHandlers(app: Router): void {
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'No route matches the method and path');
  });
  app.setErrorHandler<FastifyError | ApiError>((error, request, reply) => {
    if (error instanceof ApiError) {
      return reply
        .status(API_ERROR_STATUSES[error.code])
        .send({code: error.code, message: error.message});
    }
    if (error.statusCode && error.statusCode < 500) {
      return reply.status(error.statusCode).send({
        code: 'invalid_request',
        message: error.message.slice(0, MAX_MESSAGE_LENGTH),
      });
    }
    request.log.error(
      {err: error, route: request.routeOptions.url},
      'Request failed',
    );
    return reply
      .status(500)
      .send({code: 'internal_error', message: 'Internal server error'});
  });
}
