import {getStateFromPath} from '@react-navigation/native';
import {Linking} from 'react-native';

const EVENT_PATH = /^\/?e\/[^/]/;

/** Opens `/e/:code` links in the Sign tab. No other screen has a link. */
export const linking = {
  // The system delivers only the https links of the verified host.
  prefixes: ['podeir://', 'https://*'],
  config: {screens: {Tabs: {screens: {Sign: 'e/:code?'}}}},
  // The default lookup gives up after 150 ms, which a slow phone exceeds.
  getInitialURL: () => Linking.getInitialURL(),
  getStateFromPath: (path, options) =>
    EVENT_PATH.test(path)
      ? getStateFromPath(path.split(/[?#]/)[0], options)
      : undefined,
};
