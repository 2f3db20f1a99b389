import {findBestLanguageTag} from 'react-native-localize';

/** English on a device that prefers it to Portuguese; otherwise pt-BR. */
export function getDeviceLanguage() {
  const languageTag = findBestLanguageTag(['pt', 'en'])?.languageTag;
  return languageTag === 'en' ? 'en' : 'pt-BR';
}
