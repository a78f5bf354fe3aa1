import App from '../App.js';
import { createBrowserPlatform } from './platform/index.js';
import { renderApp } from './renderApp.js';

const platform = createBrowserPlatform();

renderApp(() => <App platform={platform} />);
