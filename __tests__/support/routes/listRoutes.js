import { routers } from '../../../backend/routes/index.js';
import { recordRouters } from '../../../backend/routes/recordRoutes.js';

const listLayerRoutes = ({ route, handle }) =>
  route
    ? Object.keys(route.methods).map(
        method => `${method.toUpperCase()} ${route.path}`,
      )
    : (handle.stack?.flatMap(listLayerRoutes) ?? []);

/** Lists what the API's routers serve, as in `GET /orders/:id`, in alphabetical order. */
export const listRoutes = () =>
  [...recordRouters.values(), ...routers]
    .flatMap(handle => listLayerRoutes({ handle }))
    .sort();
