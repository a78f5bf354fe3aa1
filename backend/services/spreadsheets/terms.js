import { COLUMN_TITLES } from '@estatecrew/domain/imports/terms.js';

export const TITLES = {
  ...COLUMN_TITLES,
  number: ['Number', '工单号'],
  type: ['Type', '类型'],
  title: ['Title', '标题'],
  description: ['Description', '问题描述'],
  priority: ['Priority', '优先级'],
  areaId: ['Area', '区域'],
  unitId: ['Unit', '房屋'],
  deviceId: ['Device', '设备'],
  residentName: ['Resident name', '住户姓名'],
  residentPhone: ['Resident phone', '住户电话'],
  creatorId: ['Created by', '创建人'],
  assigneeId: ['Assignee', '处理人'],
  createdAt: ['Created', '创建时间'],
  dueAt: ['Due', '截止时间'],
  acceptedAt: ['Accepted', '接单时间'],
  completedAt: ['Completed', '完工时间'],
  resultNote: ['Result', '处理结果'],
  rejectionCount: ['Rejections', '退回次数'],
  nextMaintDate: ['Next maintenance', '下次保养日期'],
  checklist: ['Checklist', '检查表'],
  kind: ['Kind', '类型'],
  dueDate: ['Due date', '截止日期'],
  doneAt: ['Done on', '完成时间'],
  doneById: ['Checked by', '检查人'],
  passCount: ['Items passed', '合格项数'],
  failCount: ['Items failed', '不合格项数'],
  failedItems: ['What failed', '不合格项'],
  note: ['General remarks', '总体说明'],
  routeName: ['Route', '巡逻路线'],
  scheduledAt: ['Scheduled', '计划时间'],
  guardId: ['Guard', '巡逻人'],
  startedAt: ['Started', '开始时间'],
  finishedAt: ['Finished', '结束时间'],
  coveragePct: ['Coverage (%)', '覆盖率（%）'],
  steps: ['Steps', '步数'],
  distanceM: ['Distance (m)', '距离（米）'],
  flagged: ['Possible non-walking patrol', '疑似非步行巡逻'],
  paidCents: ['Received', '实收'],
  balanceCents: ['Balance', '欠费金额'],
  collectorId: ['Collector', '收费员'],
  voidReason: ['Reason for voiding', '作废原因'],
  receiptNo: ['Receipt no.', '收据号'],
  temporaryReceiptNo: ['Temporary no.', '临时收据号'],
  at: ['Time', '时间'],
  paidOn: ['Date received', '到账日期'],
  method: ['Method', '收款方式'],
  reference: ['Reference', '凭证号'],
  reason: ['Reason for reversal', '冲销原因'],
};

export const SHEET_NAMES = {
  orders: ['Work orders', '工单'],
  devices: ['Devices', '设备'],
  checkTasks: ['Check tasks', '检查任务'],
  patrolRuns: ['Patrols', '巡逻记录'],
  units: ['Units', '房屋'],
  bills: ['Bills', '账单'],
  payments: ['Payments', '收款记录'],
  members: ['Staff', '员工'],
};

export const BOOLEAN_TERMS = { true: ['Yes', '是'], false: ['No', '否'] };

export const ORDER_TYPE_TERMS = {
  repair: ['Repair', '报修'],
  complaint: ['Complaint', '投诉'],
  'public-area': ['Public area', '公区报事'],
  'equipment-repair': ['Equipment repair', '设备维修'],
  'quality-rectify': ['Rectification', '品质整改'],
};

export const PRIORITY_TERMS = {
  low: ['Low', '低'],
  normal: ['Normal', '普通'],
  urgent: ['Urgent', '紧急'],
};

export const ORDER_STATUS_TERMS = {
  New: ['New', '待派单'],
  Assigned: ['Assigned', '已派单'],
  Accepted: ['Accepted', '已接单'],
  InProgress: ['In progress', '处理中'],
  Completed: ['Completed', '已完工'],
  Verified: ['Verified', '已验收'],
  Cancelled: ['Cancelled', '已取消'],
};

export const CHECK_KIND_TERMS = {
  'equipment-inspection': ['Inspection', '设备巡检'],
  maintenance: ['Maintenance', '设备保养'],
  quality: ['Quality check', '品质检查'],
};

export const TASK_STATUS_TERMS = {
  open: ['Open', '待完成'],
  overdue: ['Overdue', '已逾期'],
  done: ['Done', '已完成'],
  withdrawn: ['Withdrawn', '已撤回'],
};

export const RUN_STATUS_TERMS = {
  scheduled: ['Scheduled', '待巡逻'],
  active: ['Under way', '巡逻中'],
  done: ['Done', '已完成'],
  incomplete: ['Incomplete', '未巡完'],
  missed: ['Missed', '漏巡'],
};

export const METHOD_TERMS = {
  cash: ['Cash', '现金'],
  'bank-transfer': ['Bank transfer', '银行转账'],
  other: ['Other', '其他'],
};
