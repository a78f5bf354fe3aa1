import { FEE_ROLES, FINANCE_ROLES } from '@estatecrew/domain/billing/rules.js';
import { SEARCH_SOURCES } from './utils/searchSources.js';

export default {
  screens: [
    {
      name: 'Units',
      path: 'units',
      page: { group: 'units', position: 10 },
      pane: 'UnitDetail',
      roles: FEE_ROLES,
      load: () => import('./UnitsScreen.js'),
    },
    {
      name: 'UnitForm',
      path: 'units/edit',
      roles: FINANCE_ROLES,
      load: () => import('./UnitFormScreen.js'),
    },
    {
      name: 'ResidentForm',
      path: 'units/resident',
      roles: FEE_ROLES,
      load: () => import('./ResidentFormScreen.js'),
    },
    {
      name: 'UnitDetail',
      path: 'units/:id',
      detailOf: 'units',
      roles: FEE_ROLES,
      load: () => import('./UnitDetailScreen.js'),
    },
  ],
  imports: [
    {
      entity: 'units',
      listScreen: 'Units',
      icon: 'business',
      roles: FINANCE_ROLES,
      position: 10,
    },
    {
      entity: 'residents',
      listScreen: 'Units',
      icon: 'people',
      roles: FINANCE_ROLES,
      position: 15,
    },
  ],
  tiles: [
    {
      screen: 'Units',
      labelKey: 'fees.tiles.Units',
      icon: 'business',
      tone: 'cyan',
      position: 140,
      roles: FEE_ROLES,
    },
  ],
  orderLinks: [
    { name: 'unit', load: () => import('./components/OrderUnitLink.js') },
  ],
  searchSources: SEARCH_SOURCES,
};
