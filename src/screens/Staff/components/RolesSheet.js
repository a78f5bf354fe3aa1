import { updateMember } from '@estatecrew/domain/projects/updateMember.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import FormSheet from '../../../components/sheets/FormSheet.js';
import { useForm } from '../../../hooks/forms/useForm.js';
import { getDisplayName } from '../../../hooks/useMemberName.js';
import RolesField from './RolesField.js';
import { useServerEdit } from '../hooks/useServerEdit.js';

/** Sets a member's roles, which also approves a pending member and restores a removed one. */
export default function RolesSheet({ member, onClose }) {
  const { t } = useTranslation();
  const [{ status }] = useState(member);
  const saveEdit = useServerEdit(updateMember, member);
  const form = useForm({
    initialValues: { roles: member.roles },
    onSubmit: ({ roles }) =>
      saveEdit({
        roles,
        ...(status !== 'active' && { status: 'active' }),
      }).then(onClose),
  });
  const title = t(`staff.roleActions.${status}`);
  return (
    <FormSheet
      title={title}
      subtitle={getDisplayName(member)}
      submitLabel={status === 'active' ? t('common.save') : title}
      form={form}
      onClose={onClose}
    >
      <RolesField form={form} isManaged={member.isManaged} />
    </FormSheet>
  );
}
