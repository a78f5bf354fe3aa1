import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppStore, useStoreApi } from '../store/context.js';
import { selectMember, selectProject } from '../store/selectors.js';
import { AREAS } from './areas.js';
import ProjectNavigator from './ProjectNavigator.js';

const STAGES = AREAS.flatMap(({ stages }) => stages ?? []);
const HOME_STATE = { routes: [{ name: 'Tabs' }] };

// A project's screens unmount in the render in which its project or member record is gone.
function selectStage(state) {
  const { isStarted, session, isRemoved, projects, projectId } = state;
  if (!isStarted || !session) {
    return isStarted ? 'signIn' : 'loading';
  }
  if (!session.user.name) {
    return 'name';
  }
  if (isRemoved) {
    return 'removed';
  }
  if (state.hasWorkingSet && selectProject(state) && selectMember(state)) {
    return 'project';
  }
  if (projects?.length === 0) {
    return 'addProject';
  }
  return projects?.find(({ id }) => id === projectId)?.status === 'pending'
    ? 'waiting'
    : 'loading';
}

/** Whether the user has left a project, after which the browser's address names a screen of that project. */
function useHasLeftProject() {
  const store = useStoreApi();
  const [hasLeftProject, setHasLeftProject] = useState(false);
  useEffect(
    () =>
      store.subscribe(({ projectId }, previous) => {
        if (previous.projectId && projectId !== previous.projectId) {
          setHasLeftProject(true);
        }
      }),
    [store],
  );
  return hasLeftProject;
}

export default function RootNavigator() {
  const stage = useAppStore(selectStage);
  const projectId = useAppStore(state => state.projectId);
  const hasLeftProject = useHasLeftProject();
  const Stage = STAGES.find(({ name }) => name === stage)?.Component;
  return Stage ? (
    <View role="main" style={styles.stage}>
      <Stage key={projectId} route={{ name: stage }} />
    </View>
  ) : (
    <ProjectNavigator
      key={projectId}
      initialState={hasLeftProject ? HOME_STATE : undefined}
    />
  );
}

const styles = StyleSheet.create({ stage: { flex: 1 } });
