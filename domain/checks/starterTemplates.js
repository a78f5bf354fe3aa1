import { insertTemplate } from './templates.js';

// A text is `{ en, zh }`. Once copied into a project it is the manager's own to edit.
const defineCheck = (en, zh) => ({ label: { en, zh }, answer: 'passfail' });
const defineRemark = (en, zh) => ({ label: { en, zh }, answer: 'text' });
const defineReading = (en, zh, measure) => ({
  label: { en, zh },
  answer: 'number',
  ...measure,
});

const STARTER_TEMPLATES = [
  {
    kind: 'equipment-inspection',
    name: { en: 'Lift inspection', zh: '电梯巡检' },
    items: [
      defineCheck('Doors reopen when obstructed', '门防夹装置灵敏有效'),
      defineCheck('Alarm and intercom are answered', '警铃及五方对讲畅通'),
      defineCheck('Ride is smooth and quiet', '运行平稳，无异响'),
      defineReading('Levelling offset', '平层误差', {
        min: -10,
        max: 10,
        unit: 'mm',
      }),
      defineReading('Machine room temperature', '机房温度', {
        min: 5,
        max: 40,
        unit: '°C',
      }),
      defineCheck(
        'Inspection certificate is displayed and in date',
        '使用标志已张贴且在有效期内',
      ),
    ],
  },
  {
    kind: 'equipment-inspection',
    name: { en: 'Water pump inspection', zh: '水泵巡检' },
    items: [
      defineCheck('No leaks at seals', '密封处无渗漏'),
      defineReading('Outlet pressure', '出水压力', {
        min: 0.3,
        max: 0.6,
        unit: 'MPa',
      }),
      defineReading('Bearing temperature', '轴承温度', { max: 75, unit: '°C' }),
      defineCheck('Control panel shows no alarm', '控制柜无报警'),
      defineCheck('Room is locked and dry', '泵房上锁，无积水'),
    ],
  },
  {
    kind: 'equipment-inspection',
    name: { en: 'Fire equipment inspection', zh: '消防设施巡检' },
    items: [
      defineCheck(
        'Extinguishers are sealed, charged and in date',
        '灭火器铅封完好、压力正常、未过期',
      ),
      defineCheck(
        'Hose, nozzle and valve are complete',
        '水带、水枪、阀门齐全完好',
      ),
      defineReading('Hydrant static pressure', '消火栓静压', {
        min: 0.15,
        max: 1,
        unit: 'MPa',
      }),
      defineCheck(
        'Exit signs and emergency lights work',
        '疏散指示及应急照明正常',
      ),
      defineCheck(
        'Fire doors close and escape routes are clear',
        '防火门闭合正常，疏散通道畅通',
      ),
    ],
  },
  {
    kind: 'equipment-inspection',
    name: { en: 'Electrical room inspection', zh: '配电房巡检' },
    items: [
      defineReading('Line voltage', '线电压', {
        min: 360,
        max: 420,
        unit: 'V',
      }),
      defineReading('Load current', '负荷电流', { unit: 'A' }),
      defineReading('Room temperature', '室内温度', { max: 40, unit: '°C' }),
      defineCheck('No burning smell or unusual noise', '无焦味，无异响'),
      defineCheck('Indicators and meters are normal', '指示灯及仪表显示正常'),
      defineCheck(
        'Insulating mats and rodent guards are in place',
        '绝缘垫、挡鼠板齐全',
      ),
    ],
  },
  {
    kind: 'maintenance',
    name: { en: 'Routine maintenance', zh: '设备例行保养' },
    items: [
      defineCheck('Power isolated and warning sign posted', '已断电并挂警示牌'),
      defineCheck(
        'Housing, vents and filters cleaned',
        '外壳、散热口及滤网已清洁',
      ),
      defineCheck('Bolts and terminals tightened', '螺栓及接线端子已紧固'),
      defineCheck('Moving parts lubricated', '运动部件已润滑'),
      defineCheck('Test run is normal', '试运行正常'),
      defineRemark('Work done and parts replaced', '保养内容及更换配件'),
    ],
  },
  {
    kind: 'quality',
    name: { en: 'Cleaning quality check', zh: '保洁品质检查' },
    items: [
      defineCheck('Lobby floor and glass are clean', '大堂地面及玻璃洁净'),
      defineCheck(
        'Lift cars are clean and free of odour',
        '电梯轿厢洁净，无异味',
      ),
      defineCheck('Stairs and corridors are clear', '楼梯、走廊无杂物'),
      defineCheck('Bins are emptied and closed', '垃圾桶已清运并加盖'),
      defineCheck('Cleaning log is up to date', '保洁记录填写及时'),
    ],
  },
  {
    kind: 'quality',
    name: { en: 'Grounds quality check', zh: '园区绿化品质检查' },
    items: [
      defineReading('Lawn height', '草坪高度', { max: 10, unit: 'cm' }),
      defineCheck(
        'Hedges are trimmed, with no dead plants',
        '绿篱修剪整齐，无枯死植株',
      ),
      defineCheck('Paths are even and free of litter', '园路平整，无垃圾'),
      defineCheck(
        'Drains are clear and covers are secure',
        '排水畅通，井盖牢固',
      ),
      defineCheck(
        'Benches and play equipment are safe',
        '座椅及游乐设施安全完好',
      ),
    ],
  },
];

export const addStarterTemplates = {
  entity: 'projects',
  *run(context, project, previous) {
    const language = project.country === 'CN' ? 'zh' : 'en';
    for (const { kind, name, items } of previous ? [] : STARTER_TEMPLATES) {
      insertTemplate(context, context.createId(), {
        kind,
        name: name[language],
        items: items.map(item => ({ ...item, label: item.label[language] })),
      });
    }
  },
};
