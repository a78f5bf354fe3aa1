const createRecordVisit = (entity, filter, path, ...sheetKeys) => ({
  entity,
  filter,
  path,
  sheetKeys,
});
const createVisit = (path, ...sheetKeys) => ({ path, sheetKeys });

/**
 * The browser tour's visits to each registered screen. `:id` in `path` is a demo record of
 * `entity` that matches `filter`. `sheetKeys` are the locale keys of buttons that open a sheet.
 */
export const SCREEN_VISITS = {
  Home: [createVisit('')],
  Menu: [createVisit('menu')],
  Search: [createVisit('search'), createVisit('search?search=1204')],
  NotFound: [createVisit('unknown')],
  Orders: [createVisit('orders', 'common.filters')],
  NewOrder: [
    createVisit('orders/new'),
    createRecordVisit('units', {}, 'orders/new?unitId=:id'),
  ],
  OrderView: [createVisit('orders/views/overdue')],
  Visits: [createVisit('orders/visits?tab=waiting')],
  CallBacks: [createVisit('orders/call-backs')],
  MyDay: [createVisit('orders/my-day')],
  OrderDetail: [
    createRecordVisit(
      'orders',
      { callerCount: 5 },
      'orders/:id',
      'orders.actions.schedule',
      'orders.actions.hold',
      'orders.actions.add-caller',
    ),
    createRecordVisit(
      'orders',
      { isChargeable: true },
      'orders/:id',
      'orders.actions.rate',
    ),
    createRecordVisit(
      'orders',
      { status: 'New' },
      'orders/:id',
      'orders.actions.assign',
    ),
    createRecordVisit(
      'orders',
      { status: 'Completed' },
      'orders/:id',
      'orders.actions.reject',
    ),
  ],
  EditOrder: [
    createRecordVisit('orders', { status: 'New' }, 'orders/:id/edit'),
  ],
  Supervision: [createVisit('supervision')],
  Patrol: [
    createVisit('patrols', 'patrol.addExtra'),
    createVisit('patrols?tab=history', 'common.filters'),
  ],
  PatrolRun: [
    createRecordVisit('patrolRuns', { flagged: true }, 'patrols/:id'),
  ],
  Routes: [createVisit('routes')],
  Route: [createRecordVisit('routes', {}, 'routes/:id')],
  RouteEditor: [
    createRecordVisit('routes', {}, 'route-editor/:id', 'routes.addCheckpoint'),
  ],
  SitePlan: [createVisit('site-plan')],
  Rota: [createVisit('rota'), createVisit('rota?date=2100-01-04')],
  RotaChange: [createRecordVisit('rotaOverrides', {}, 'rota/changes/:id')],
  RotaCycle: [
    createRecordVisit(
      'members',
      { name: 'Daniel Okafor' },
      'rota/cycles/:id',
      'commands.endRota',
    ),
  ],
  Shifts: [createVisit('shifts', 'commands.createShift')],
  Logbook: [
    createVisit('logbook', 'common.filters'),
    createVisit('logbook?tab=open'),
  ],
  NewLogEntry: [
    createVisit('logbook/new'),
    createVisit('logbook/new?kind=key'),
  ],
  LogEntry: [
    createRecordVisit('logEntries', { kind: 'incident' }, 'logbook/:id'),
    createRecordVisit(
      'logEntries',
      { personName: 'Mrs Adams' },
      'logbook/:id',
      'logbook.correct',
      'logbook.someoneElse',
    ),
  ],
  LogReaders: [createVisit('logbook/readers')],
  LogReader: [
    createRecordVisit(
      'members',
      { name: 'Daniel Okafor' },
      'logbook/readers/:id',
    ),
  ],
  Scan: [createVisit('scan')],
  Devices: [createVisit('devices')],
  DeviceForm: [createVisit('devices/edit')],
  DeviceDetail: [
    createRecordVisit(
      'devices',
      { code: 'PUMP-002' },
      'devices/:id',
      'common.moreActions',
    ),
  ],
  Checks: [createVisit('checks')],
  Inspections: [createVisit('inspections')],
  Maintenance: [createVisit('maintenance')],
  Quality: [createVisit('quality')],
  NewCheck: [createVisit('checks/new')],
  CheckTask: [
    createRecordVisit('checkTasks', { closedAt: null }, 'checks/:id'),
    createRecordVisit('checkTasks', { status: 'done' }, 'checks/:id'),
  ],
  CheckRounds: [createVisit('rounds')],
  CheckRound: [
    createRecordVisit(
      'checkRounds',
      { taskCount: { gt: 2 } },
      'rounds/:id',
      'checks.assign',
    ),
  ],
  RoundWalk: [
    createRecordVisit(
      'checkRounds',
      { taskCount: { gt: 2 } },
      'rounds/:id/walk',
      'checks.obstacles.missing',
    ),
  ],
  Documents: [createVisit('documents')],
  DocumentForm: [createVisit('documents/edit')],
  Document: [
    createRecordVisit(
      'documents',
      { deviceId: { ne: null } },
      'documents/:id',
      'documents.withdraw',
    ),
  ],
  Contractors: [createVisit('contractors')],
  ContractorForm: [createVisit('contractors/edit')],
  Contractor: [
    createRecordVisit(
      'contractors',
      { trade: 'Lifts' },
      'contractors/:id',
      'contractors.archive',
    ),
  ],
  Templates: [createVisit('checklists')],
  TemplateForm: [createVisit('checklists/edit')],
  Schedules: [createVisit('schedules')],
  ScheduleForm: [createVisit('schedules/edit')],
  Collection: [
    createVisit(
      'collection',
      'fees.collection.collect',
      'fees.collection.visit',
    ),
  ],
  Units: [createVisit('units')],
  Account: [
    createRecordVisit(
      'residents',
      { role: 'tenant' },
      'accounts/:id',
      'common.moreActions',
    ),
  ],
  Statement: [
    createRecordVisit(
      'residents',
      { isPrimary: true },
      'accounts/:id/statement',
    ),
  ],
  ResidentForm: [createVisit('units/resident')],
  CollectorCash: [createRecordVisit('cashBalances', {}, 'cash/:id')],
  HandoverDetail: [createRecordVisit('handovers', {}, 'handovers/:id')],
  UnitForm: [createVisit('units/edit')],
  UnitDetail: [createRecordVisit('units', {}, 'units/:id')],
  Bills: [createVisit('bills')],
  BillForm: [createVisit('bills/edit')],
  GenerateBills: [createVisit('bills/generate')],
  BillDetail: [createRecordVisit('bills', { status: 'partial' }, 'bills/:id')],
  Receipts: [createVisit('receipts')],
  Receipt: [createRecordVisit('receipts', {}, 'receipts/:id')],
  Handover: [createVisit('handover', 'fees.handover.count')],
  RecoveredReceipts: [createVisit('recovered-receipts', 'restores.acceptAll')],
  RecoveredReceipt: [
    createRecordVisit(
      'recoveredReceipts',
      { status: 'waiting' },
      'recovered-receipts/:id',
      'commands.dismissRecoveredReceipts',
    ),
  ],
  PaymentException: [
    createRecordVisit(
      'paymentExceptions',
      { status: 'open' },
      'payment-exceptions/:id',
      'commands.applyException',
    ),
  ],
  MonthEnd: [
    ...['meters', 'bank', 'billing'].map(step =>
      createVisit(`month-end?step=${step}`),
    ),
    createVisit('month-end?step=closing', 'monthEnd.closing.close'),
  ],
  Balances: [createVisit('balances', 'balances.export')],
  Charges: [createVisit('charges')],
  ChargeForm: [
    createRecordVisit('charges', { name: 'Parking' }, 'charges/edit?id=:id'),
  ],
  OverrideForm: [createVisit('charges/override')],
  Charge: [
    createRecordVisit(
      'charges',
      { name: 'Parking' },
      'charges/:id',
      'charges.stop',
    ),
  ],
  Meters: [createVisit('meters')],
  EquipmentMeters: [createVisit('equipment-meters')],
  ReadMeters: [createVisit('meters/read')],
  MeterForm: [createVisit('meters/edit')],
  Meter: [
    createRecordVisit(
      'meters',
      { lastValue: 0 },
      'meters/:id',
      'commands.replaceMeter',
    ),
  ],
  BankLine: ['unmatched', 'ignored'].map(status =>
    createRecordVisit('bankLines', { status }, 'bank-lines/:id'),
  ),
  Inbox: [createVisit('inbox')],
  ResidentReport: [
    createRecordVisit(
      'residentReports',
      { status: 'new' },
      'inbox/:id',
      'inbox.join',
      'inbox.decline',
    ),
  ],
  Posters: [
    createVisit(
      'posters',
      'commands.createReportLink',
      'commands.setResidentSettings',
    ),
  ],
  Poster: [createRecordVisit('reportLinks', {}, 'posters/:id')],
  Notices: [createVisit('notices')],
  NoticeForm: [createVisit('notices/edit')],
  Notice: [createRecordVisit('notices', {}, 'notices/:id')],
  Mailings: [createVisit('mail', 'mail.new')],
  Mailing: [createRecordVisit('mailings', { kind: 'statement' }, 'mail/:id')],
  Reminders: [createVisit('reminders')],
  Staff: [createVisit('staff', 'staff.add')],
  MemberDetail: [
    createRecordVisit(
      'members',
      { name: 'Marco Silva' },
      'staff/:id',
      'staff.removalActions.active',
    ),
  ],
  Areas: [createVisit('areas')],
  ProjectSettings: [createVisit('settings')],
  Import: [createVisit('import')],
  AuditLog: [createVisit('audit-log')],
  Reports: [
    createVisit('reports', 'reports.print.action'),
    ...['equipment', 'fees'].map(name =>
      createVisit(`reports?section=${name}`),
    ),
  ],
  Portfolio: [createVisit('portfolio')],
  ReportRecords: [createVisit('reports/orders/created')],
  Profile: [createVisit('profile', 'profile.language')],
  Projects: [createVisit('projects')],
  AddProject: [createVisit('projects/new')],
  Privacy: [createVisit('privacy')],
  Unsynced: [createVisit('unsynced')],
};
