import App from '../../App.js';
import { chooseFiles } from '../../web/platform/chooseFiles.js';
import { createBrowserPlatform } from '../../web/platform/index.js';
import { renderApp } from '../../web/renderApp.js';
import { createDevPlatform } from '../panel/createDevPlatform.js';
import DevPanel from '../panel/DevPanel.js';

const platform = createDevPlatform(createBrowserPlatform());

const readGpxFile = async () =>
  (await chooseFiles({ accept: '.gpx' }))[0]?.text();

renderApp(platform, () => (
  <App platform={platform}>
    <DevPanel readGpxFile={readGpxFile} />
  </App>
));
