import { applyOwnerChanges, changeOwner } from './ownerChanges.js';
import { assignPaymentReferences } from './paymentReferences.js';
import { createResident, editResident } from './residentCommands.js';
import { correctOwners, residents } from './residents.js';
import { checkOrderUnit, createUnit, editUnit, units } from './units.js';

export default {
  entities: [units, residents],
  commands: [createUnit, editUnit, changeOwner, createResident, editResident],
  jobs: [applyOwnerChanges],
  triggers: [correctOwners, assignPaymentReferences, checkOrderUnit],
  auditActions: {
    fees: [
      'unitArchived',
      'unitRestored',
      'ownerChanged',
      'balanceTransferred',
      'residentAdded',
      'residentRenamed',
      'residentEdited',
    ],
  },
};
