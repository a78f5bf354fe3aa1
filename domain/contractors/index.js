import { callContractor, recordContractorStep } from './calls.js';
import {
  contractors,
  createContractor,
  editContractor,
} from './contractors.js';

export default {
  entities: [contractors],
  commands: [
    createContractor,
    editContractor,
    callContractor,
    recordContractorStep,
  ],
  auditActions: { other: ['contractorArchived'] },
};
