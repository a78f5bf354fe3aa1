import { hasAccount } from '@estatecrew/domain/projects/members.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/ui/Card.js';
import ListRow from '../../../components/lists/ListRow.js';
import Note from '../../../components/ui/Note.js';
import { useAction } from '../../../hooks/forms/useAction.js';
import { useWorkspace } from '../../../store/context.js';
import ManagedMemberSheet from './ManagedMemberSheet.js';
import PasscodeSheet from './PasscodeSheet.js';
import RemovalSheet, { renderOpenWork } from './RemovalSheet.js';
import RolesSheet from './RolesSheet.js';
import { useOpenWork } from '../hooks/useOpenWork.js';

/** A manager's actions on `member`, and the member's open work. */
export default function MemberActions({ member }) {
  const { t } = useTranslation();
  const { api } = useWorkspace();
  const openWork = useOpenWork(member.id);
  const [{ Component, passcode }, setSheet] = useState({});
  const issuePasscode = useAction(async () => {
    const { data } = await api.post(`/members/${member.id}/passcode`);
    setSheet({ Component: PasscodeSheet, passcode: data });
  });
  return (
    <>
      {hasAccount(member) ? (
        <Card>
          {member.isManaged && member.status === 'active' && (
            <ListRow
              icon="key"
              tone="amber"
              title={t('staff.issuePasscode')}
              hint={t('staff.issuePasscodeHint')}
              onPress={issuePasscode}
            />
          )}
          {member.isManaged && (
            <ListRow
              icon="create"
              title={t('staff.editDetails')}
              onPress={() => setSheet({ Component: ManagedMemberSheet })}
            />
          )}
          <ListRow
            icon="id-card"
            tone="green"
            title={t(`staff.roleActions.${member.status}`)}
            onPress={() => setSheet({ Component: RolesSheet })}
          />
          {member.status !== 'removed' && (
            <ListRow
              icon="person-remove"
              tone="red"
              title={t(`staff.removalActions.${member.status}`)}
              onPress={() => setSheet({ Component: RemovalSheet })}
            />
          )}
        </Card>
      ) : (
        <Note text={t('errors.account_deleted')} />
      )}
      {openWork.length > 0 && (
        <Card title={t('staff.openWork')} icon="briefcase">
          {openWork.map(renderOpenWork)}
        </Card>
      )}
      {Component && (
        <Component
          member={member}
          passcode={passcode}
          onClose={() => setSheet({})}
        />
      )}
    </>
  );
}
