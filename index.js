// First, because importing `expo` replaces the global fetch, URL and FormData.
import {registerRootComponent} from 'expo';
import App from './App';
import {createPlatform} from './src/platform';
import {getApiUrl} from './src/platform/apiUrl';

const platform = createPlatform();
const config = {apiUrl: getApiUrl()};

function Root() {
  return <App platform={platform} config={config} />;
}

registerRootComponent(Root);
