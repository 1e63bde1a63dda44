// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import {createInstance, type i18n as I18n, type TFunction} from 'i18next';
import type {Language} from '../models';
import {da} from './resources/da';
import {en, type Resource} from './resources/en';
import {nb} from './resources/nb';
import {sv} from './resources/sv';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: Resource};
  }
}

export type Translator = TFunction;

export const resources: Record<Language, Resource> = {en, nb, sv, da};

const instances: Partial<Record<Language, I18n>> = {};

function createI18n(language: Language): I18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: {[language]: {translation: resources[language]}},
    initAsync: false,
    // No output is HTML: the texts go to native views, plain-text email and SMS.
    interpolation: {escapeValue: false},
  });
  return instance;
}

export function getI18n(language: Language): I18n {
  return (instances[language] ??= createI18n(language));
}

export function getTranslator(language: Language): Translator {
  return getI18n(language).t;
}
