import { memberImporter } from './memberImporter.js';

export default [
  {
    entity: 'members',
    importer: memberImporter,
  },
];
