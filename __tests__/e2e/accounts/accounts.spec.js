import { DAY_MS, MINUTE_MS } from '@estatecrew/domain/core/time.js';
import {
  createApplicant,
  createEmail,
  failSignIn,
  getWrongPasscode,
  readLastPasscode,
  sendMemberChange,
  signInUser,
} from '../../support/modules/accounts.js';
import { createTestBill, sendPayment } from '../../support/modules/fees.js';
import { createTestRun } from '../../support/modules/patrols.js';
import {
  expect,
  getButton,
  getText,
  openTab,
  setOffline,
  test,
} from '../support/fixtures.js';
import { getField } from '../support/locators.js';

const getHeading = (page, name) =>
  page.getByRole('heading', { name, level: 1 });
const getSheet = page => page.getByRole('dialog').last();

async function requestPasscode(page, contact) {
  await getField(page, 'E-mail or phone').fill(contact);
  await getButton(page, 'Send passcode').click();
  await expect(getField(page, 'Passcode')).toBeFocused();
}

async function submitPasscode(page, code) {
  await getField(page, 'Passcode').fill(code);
  await getButton(page, 'Sign in').click();
}

async function openProfileAction(page, name) {
  await openTab(page, 'Profile');
  await getButton(page, name).click();
}

test('acceptance check 1: a new account creates a project, and is its manager', async ({
  server,
  openApp,
}) => {
  const page = await openApp(null, { timezoneId: 'Asia/Shanghai' });
  await requestPasscode(page, createEmail());
  await submitPasscode(page, getWrongPasscode(readLastPasscode(server)));
  await expect(getText(page, 'That passcode is wrong')).toBeVisible();
  await getButton(page, 'Send a new passcode').click();
  await expect(getText(page, 'We sent a new passcode.')).toBeVisible();
  await submitPasscode(page, readLastPasscode(server));
  await getField(page, 'Name').fill('Chen Jing');
  await getButton(page, 'Continue').click();

  await expect(
    getText(page, 'Beijing, Shanghai (UTC+08:00) · CNY · +86 (CN)'),
  ).toBeVisible();
  await getField(page, 'Community name').fill('Maple Court');
  await getField(page, 'Address').fill('2 Maple Road');
  await getButton(page, 'Create project').click();

  await expect(getHeading(page, 'Maple Court')).toBeVisible();
  await expect(getText(page, /^Manager · /)).toBeVisible();
  for (const label of [
    'My open orders',
    'Overdue',
    "Today's patrols",
    'Inspections',
    'Collection tasks',
  ]) {
    await expect(
      getButton(page, new RegExp(`^${label}\\W+0`, 'i')),
    ).toBeVisible();
  }
});

test('acceptance check 12: a removed member loses the project at their next sync', async ({
  community,
  openApp,
}) => {
  const { manager, technician, secondTechnician } = community;
  const order = await manager.post('/orders', {
    type: 'repair',
    title: 'Leak in the lobby',
    priority: 'normal',
    assigneeId: technician.id,
  });
  const phone = await openApp(technician, { path: 'orders' });
  await expect(getText(phone, order.title)).toBeVisible();
  await setOffline(phone, true);
  await getButton(phone, 'Accept').click();

  const desk = await openApp(manager, { path: 'staff' });
  await desk.getByRole('searchbox').fill('marco');
  await getButton(desk, /Marco Silva/).click();
  await getButton(desk, 'Remove from project').click();
  await expect(getSheet(desk)).toContainText('Open orders1');
  await getButton(desk, /^Hand their open work to/).click();
  await desk.getByRole('radio', { name: 'Wei Zhang' }).click();
  await getButton(getSheet(desk), 'Remove from project').click();
  await expect(getButton(desk, 'Restore')).toBeVisible();
  expect((await manager.get(`/orders/${order.id}`)).assigneeId).toBe(
    secondTechnician.id,
  );

  await setOffline(phone, false);
  await expect(
    getText(phone, 'You no longer have access to this project'),
  ).toBeVisible();
  await expect(phone.getByRole('heading', { name: 'Not sent' })).toBeVisible();
  await getButton(phone, 'Continue').click();
  await expect(getHeading(phone, 'Create or join a project')).toBeVisible();
  await phone.goto(`orders/${order.id}`);
  await expect(getHeading(phone, 'Create or join a project')).toBeVisible();
});

test('a new colleague joins by invite code, and enters the project once approved', async ({
  server,
  community,
  openApp,
}) => {
  const desk = await openApp(community.manager, {
    path: 'staff',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await getButton(desk, 'New code').click();
  await getButton(getSheet(desk), 'New code').click();
  await expect(getSheet(desk)).toBeHidden();
  await getButton(desk, 'Share').click();
  await expect(getText(desk, 'Invitation copied')).toBeVisible();
  const invitation = await desk.evaluate(() => navigator.clipboard.readText());
  await getButton(desk, 'Back').click();

  const applicant = await signInUser(server);
  applicant.user = await applicant.patch('/me', { name: 'Noor Haddad' });
  const phone = await openApp(applicant);
  await phone.getByRole('tab', { name: 'I have an invite code' }).click();
  await getField(phone, 'Invite code').fill(community.project.inviteCode);
  await getButton(phone, 'Join project').click();
  await expect(getText(phone, 'No project has this code')).toBeVisible();
  await getField(phone, 'Invite code').fill(invitation.slice(-6).toLowerCase());
  await getButton(phone, 'Join project').click();
  await expect(getText(phone, 'Waiting for approval')).toBeVisible();

  await expect(getText(desk, 'Noor Haddad asks to join')).toBeVisible();
  await getButton(desk, 'Approve').click();
  await desk.getByRole('checkbox', { name: 'Customer service' }).click();
  await getButton(getSheet(desk), 'Approve').click();
  await expect(getText(phone, /^Customer service · /)).toBeVisible();

  await sendMemberChange(community.manager, applicant, { roles: ['security'] });
  await expect(getText(phone, /^Security guard · /)).toBeVisible();
});

test('an applicant sees when the request is declined', async ({
  server,
  community,
  openApp,
}) => {
  const applicant = await createApplicant(server, community.project);
  const page = await openApp(applicant);
  await expect(getText(page, 'Waiting for approval')).toBeVisible();
  await sendMemberChange(community.manager, applicant, { status: 'removed' });
  await expect(getText(page, 'Riverside Gardens was declined')).toBeVisible();
  await expect(getHeading(page, 'Create or join a project')).toBeVisible();
});

test("phone-only staff sign in with their manager's passcode", async ({
  community,
  openApp,
}) => {
  const desk = await openApp(community.manager, { path: 'staff' });
  await getButton(desk, 'Add phone-only staff').click();
  await getField(desk, 'Name').fill('Li Qiang');
  await getField(desk, 'Phone').fill('(202) 555-0177');
  await getButton(desk, 'Save').click();
  await expect(getText(desk, 'Choose at least one role.')).toBeVisible();
  await desk.getByRole('checkbox', { name: 'Security guard' }).click();
  await getButton(desk, 'Save').click();
  await getButton(desk, /^Issue passcode/).click();
  const code = await getSheet(desk)
    .getByText(/^\d{6}$/)
    .textContent();

  const phone = await openApp(null, { timezoneId: 'America/New_York' });
  await requestPasscode(phone, '202 555 0177');
  await submitPasscode(phone, code);
  await expect(getText(phone, /^Security guard · /)).toBeVisible();
});

test('a lock counts down on a new phone, and does not apply to one that has signed in', async ({
  server,
  community,
  openApp,
}) => {
  const { email } = community.manager.user;
  const knownPhone = await openApp();
  await requestPasscode(knownPhone, email);
  await submitPasscode(knownPhone, readLastPasscode(server));
  await openProfileAction(knownPhone, /^Sign out/);
  await getButton(getSheet(knownPhone), 'Sign out').click();

  await failSignIn(server, { email }, 5);
  await requestPasscode(knownPhone, email);
  await submitPasscode(knownPhone, readLastPasscode(server));
  await expect(getHeading(knownPhone, 'Riverside Gardens')).toBeVisible();

  const newPhone = await openApp();
  await newPhone.clock.install();
  await requestPasscode(newPhone, email);
  await submitPasscode(newPhone, readLastPasscode(server));
  await expect(newPhone.getByRole('timer')).toHaveText(/Try again in 1\d:\d\d/);
  await expect(getButton(newPhone, 'Sign in')).toBeDisabled();
  await newPhone.clock.fastForward(15 * MINUTE_MS);
  await expect(getButton(newPhone, 'Sign in')).toBeEnabled();

  server.clock.advance(31 * DAY_MS);
  await knownPhone.reload();
  await expect(getText(knownPhone, 'Your session has ended')).toBeVisible();
});

test('the removal sheet mentions a patrol under way and cash in hand', async ({
  community,
  openApp,
}) => {
  const { manager, guard } = community;
  await sendMemberChange(manager, guard, { roles: ['security', 'service'] });
  await guard.post(`${(await createTestRun(community)).path}/start`);
  await sendPayment(guard, await createTestBill(manager), 12000);
  const page = await openApp(manager, { path: `staff/${guard.id}` });
  await getButton(page, 'Remove from project').click();
  await expect(getSheet(page)).toContainText('Patrol under way');
  await expect(getSheet(page)).toContainText('$120.00');
});

test('Sign-in shows its lock at the fifth wrong passcode', async ({
  server,
  openApp,
}) => {
  const email = createEmail();
  const page = await openApp();
  await requestPasscode(page, email);
  await failSignIn(server, { email }, 4);
  await submitPasscode(page, getWrongPasscode(readLastPasscode(server)));
  await expect(page.getByRole('timer')).toHaveText(/Try again in 1\d:\d\d/);
  await expect(getButton(page, 'Sign in')).toBeDisabled();
});

test('a manager changes settings, switches project and chooses Chinese', async ({
  community,
  openApp,
}) => {
  const page = await openApp(community.manager, { path: 'settings' });
  await getField(page, 'Community name').fill('Riverside Park');
  await getField(page, 'Days to keep walked tracks').fill('three');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'This is not valid.')).toBeVisible();
  await getField(page, 'Days to keep walked tracks').fill('90');
  await getButton(page, /^Time zone/).click();
  for (const city of ['beijing', '北京']) {
    await page.getByRole('searchbox').fill(city);
    await expect(getSheet(page).getByRole('radio')).toHaveText([
      /^Beijing, Shanghai/,
    ]);
  }
  await getSheet(page).getByRole('radio').click();
  await getButton(page, 'Save').click();
  await expect(getHeading(page, 'Riverside Park')).toBeVisible();

  await openProfileAction(page, /^Switch project/);
  await getButton(page, 'Create or join another project').click();
  await getField(page, 'Community name').fill('Maple Court');
  await getField(page, 'Address').fill('2 Maple Road');
  await getButton(page, 'Create project').click();
  await expect(getHeading(page, 'Maple Court')).toBeVisible();
  await page.reload();
  await openProfileAction(page, /^Switch project/);
  await getButton(page, /^Riverside Park/).click();
  await expect(getHeading(page, 'Riverside Park')).toBeVisible();

  await openProfileAction(page, 'Edit profile');
  await getField(page, 'Phone').fill('202-555-0188');
  await getButton(page, 'Save').click();
  await expect(getText(page, '+1 202 555 0188')).toBeVisible();
  await getButton(page, /^Language/).click();
  await page.getByRole('radio', { name: '简体中文' }).click();
  await getButton(page, /^隐私说明/).click();
  await expect(getText(page, '轨迹保留 90 天')).toBeVisible();
});

test('unsynced work is reported at sign-out, and blocks account deletion', async ({
  community,
  openApp,
}) => {
  const { manager, clerk } = community;
  const page = await openApp(manager, { path: 'areas' });
  await getButton(page, 'New area').click();
  await setOffline(page, true);
  await getField(page, 'Area name').fill('Tower 9');
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();
  for (const action of [/^Sign out/, 'Delete account']) {
    await openProfileAction(page, action);
    await expect(getSheet(page)).toContainText(
      '1 item has not reached the server',
    );
    await expect(getButton(getSheet(page), 'Delete account')).toBeHidden();
    await getButton(page, 'Close').click();
  }

  await setOffline(page, false);
  await getButton(page, 'Delete account').click();
  await getButton(getSheet(page), 'Delete account').click();
  await expect(getSheet(page)).toContainText(
    'Riverside Gardens needs a manager',
  );
  await sendMemberChange(manager, clerk, { roles: ['manager'] });
  await getButton(getSheet(page), 'Delete account').click();
  await expect(getText(page, 'Your account has been deleted.')).toBeVisible();
  await expect(getHeading(page, 'Sign in')).toBeVisible();
  expect(await clerk.get('/areas')).toMatchObject([{ name: 'Tower 9' }]);
});
