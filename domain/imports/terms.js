// The words of files that the server writes and reads. A term is `[english, chinese]`.

export const FILE_LANGUAGES = ['en', 'zh'];

export const translateTerm = (term, language) =>
  term[FILE_LANGUAGES.indexOf(language)];

export const COLUMN_TITLES = {
  building: ['Building', '楼栋'],
  entrance: ['Entrance', '单元'],
  room: ['Room', '房号'],
  ownerName: ['Owner name', '业主姓名'],
  ownerPhone: ['Owner phone', '业主电话'],
  floorAreaM2: ['Floor area (m²)', '建筑面积（㎡）'],
  period: ['Period', '账期'],
  item: ['Item', '收费项目'],
  amountCents: ['Amount', '金额'],
  status: ['Status', '状态'],
  code: ['Code', '编号'],
  name: ['Name', '名称'],
  category: ['Category', '类别'],
  locationText: ['Location', '位置'],
  maintIntervalDays: ['Maintenance interval (days)', '保养周期（天）'],
  lastMaintAt: ['Last maintenance', '上次保养日期'],
  personName: ['Name', '姓名'],
  phone: ['Phone', '手机号'],
  roles: ['Roles', '岗位'],
};

// In these, further spellings that an import accepts follow the term.

export const DEVICE_STATUS_TERMS = {
  normal: [
    'Normal',
    '正常',
    'Active',
    'In use',
    'In service',
    'OK',
    'Operational',
    'Deployed',
    'Ready to deploy',
    '在用',
    '使用中',
    '运行',
    '运行中',
    '启用',
    '完好',
    '备用',
  ],
  faulty: [
    'Faulty',
    '故障',
    'Broken',
    'Down',
    'Under repair',
    '维修中',
    '待修',
  ],
  retired: [
    'Retired',
    '已停用',
    'Inactive',
    'Archived',
    'Scrapped',
    'Disposed',
    '停用',
    '报废',
    '已报废',
  ],
};

export const BILL_STATUS_TERMS = {
  unpaid: [
    'Unpaid',
    '未缴',
    'Open',
    'Due',
    'Overdue',
    'Outstanding',
    'Pending',
    '欠费',
    '未缴费',
    '待缴',
    '待缴费',
    '未交',
    '未收',
  ],
  partial: ['Partial', '部分缴纳', 'Partly paid', 'Partially paid', '部分缴费'],
  paid: [
    'Paid',
    '已缴清',
    'Settled',
    '已缴',
    '已缴费',
    '已交',
    '已收',
    '已结清',
  ],
  void: ['Void', '已作废', 'Cancelled', 'Canceled', '作废'],
};

export const ROLE_TERMS = {
  manager: ['Manager', '项目经理', '经理'],
  repair: [
    'Repair technician',
    '维修技工',
    'Technician',
    'Maintenance',
    'Engineer',
    '维修',
    '维修工',
    '维修员',
    '工程',
  ],
  service: [
    'Customer service',
    '客服',
    'Customer service clerk',
    'Clerk',
    '客服专员',
    '管家',
    '收费员',
  ],
  quality: [
    'Quality inspector',
    '品质检查员',
    'Inspector',
    '品质',
    '质检',
    '质检员',
  ],
  security: ['Security guard', '保安', 'Guard', '保安员', '安保', '秩序员'],
};
