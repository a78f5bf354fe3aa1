import Button from '../../src/components/ui/Button.js';
import Row from '../../src/components/layout/Row.js';
import { useAction } from '../../src/hooks/forms/useAction.js';
import { useStoreApi } from '../../src/store/context.js';

// By key of DEMO_STAFF.
const MAIN_LOGINS = {
  manager: 'Manager',
  technician: 'Technician',
  clerk: 'Clerk',
  inspector: 'Inspector',
  guard: 'Guard',
};
const ALL_LOGINS = {
  ...MAIN_LOGINS,
  accountant: 'Finance',
  groundskeeper: 'Grounds',
  secondTechnician: 'Technician 2',
  secondClerk: 'Clerk 2',
  secondGuard: 'Guard 2',
};

export default function TestLogins({ showsAll, onSignIn }) {
  const store = useStoreApi();
  const signInAs = useAction(async staffKey => {
    const { getApi, session, signIn, signOut } = store.getState();
    const credentials = await getApi().post(`/dev/logins/${staffKey}`);
    onSignIn?.();
    if (session) {
      await signOut();
    }
    await signIn(credentials);
  });
  return (
    <Row wraps gap={6}>
      {Object.entries(showsAll ? ALL_LOGINS : MAIN_LOGINS).map(
        ([staffKey, label]) => (
          <Button
            key={staffKey}
            grow
            variant="pill"
            label={label}
            onPress={() => signInAs(staffKey)}
          />
        ),
      )}
    </Row>
  );
}
