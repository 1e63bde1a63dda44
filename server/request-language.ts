import type {FastifyRequest} from 'fastify';
import {resolveLanguage} from '../models';
import {getTranslator, type Translator} from '../translation';

/** Selects the language from the Accept-Language header. */
export function getRequestTranslator(request: FastifyRequest): Translator {
  return getTranslator(resolveLanguage(request.languages()));
}
