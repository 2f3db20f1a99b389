import {createInstance} from 'i18next';
import en from './en';
import ptBR from './pt-BR';

export const resources = {en, 'pt-BR': ptBR};

/** Keys missing from a namespace are looked up in `common`. */
export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    resources,
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    fallbackNS: 'common',
    initAsync: false,
    // React escapes its own output, and src/documents escapes the PDFs' HTML.
    interpolation: {escapeValue: false},
  });
  return i18n;
}
