import { useShallow } from 'zustand/react/shallow';
import { useAppStore } from '../../../store/context.js';
import { selectProject } from '../../../store/selectors.js';

// A project starts with checklists, so only the manager's own work on them counts.
const hasOwnChecklist = ({ templates, checkSchedules }, project) =>
  checkSchedules.size > 0 ||
  [...templates.values()].some(
    ({ version, createdAt }) => version > 1 || createdAt > project?.createdAt,
  );

const STEPS = [
  {
    name: 'staff',
    icon: 'people',
    tone: 'cyan',
    screen: 'Staff',
    importEntity: 'members',
    isComplete: ({ members }) =>
      [...members.values()].filter(({ status }) => status === 'active').length >
      1,
  },
  {
    name: 'units',
    icon: 'business',
    tone: 'blue',
    screen: 'UnitForm',
    importEntity: 'units',
    isComplete: ({ units }) => units.hasRecords,
  },
  {
    name: 'devices',
    icon: 'hardware-chip',
    tone: 'cyan',
    screen: 'DeviceForm',
    importEntity: 'devices',
    isComplete: ({ devices }) => devices.hasRecords,
  },
  {
    name: 'routes',
    icon: 'map',
    tone: 'violet',
    screen: 'RouteEditor',
    isComplete: ({ routes }) => routes.size > 0,
  },
  {
    name: 'checklists',
    icon: 'list',
    tone: 'amber',
    screen: 'Templates',
    isComplete: hasOwnChecklist,
  },
];

/** The steps that set a project up, each with `isDone`. */
export function useSetupSteps() {
  const doneFlags = useAppStore(
    useShallow(state =>
      STEPS.map(({ isComplete }) =>
        isComplete(state.records, selectProject(state)),
      ),
    ),
  );
  return STEPS.map((step, index) => ({ ...step, isDone: doneFlags[index] }));
}
