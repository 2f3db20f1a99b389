import {registerRootComponent} from 'expo';
import App from '../App';
import {createPreviewPlatform} from './platform';
import './preview.css';

const platform = createPreviewPlatform();
// The end-to-end tests set `podeIrApiUrl` to a server of their own.
const config = {apiUrl: window.podeIrApiUrl ?? 'http://127.0.0.1:8080'};

function Preview() {
  return <App platform={platform} config={config} />;
}

registerRootComponent(Preview);
