import App from '../../App.js';
import { createBrowserPlatform } from '../../web/platform/index.js';
import { renderApp } from '../../web/renderApp.js';

const platform = createBrowserPlatform();

renderApp(() => <App platform={platform} />);
