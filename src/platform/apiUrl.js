import {TurboModuleRegistry} from 'react-native';

const DEVELOPMENT_SERVER_PORT = 8080;

/**
 * Returns EXPO_PUBLIC_API_URL or, without it, the server on the machine that
 * runs Metro. metro.config.js refuses a release bundle without the setting.
 */
export function getApiUrl() {
  if (process.env.EXPO_PUBLIC_API_URL) {
    return new URL(process.env.EXPO_PUBLIC_API_URL).origin;
  }
  const {scriptURL} =
    TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
  return `http://${new URL(scriptURL).hostname}:${DEVELOPMENT_SERVER_PORT}`;
}
