import { createFieldError } from '@estatecrew/domain/core/errors.js';
import { useTranslation } from 'react-i18next';
import FormSheet from '../../../components/sheets/FormSheet.js';
import { useForm } from '../../../hooks/forms/useForm.js';
import { getDisplayName } from '../../../hooks/useMemberName.js';
import { formatList } from '../../../utils/text.js';
import { useMemberUpdates } from '../hooks/useMemberUpdates.js';
import RolesField from './RolesField.js';

/** Adds roles to `records`, which are all active or all pending. That approves pending ones. */
export default function AddRolesSheet({ records, onDone, onClose }) {
  const { t } = useTranslation();
  const updateMembers = useMemberUpdates();
  const form = useForm({
    initialValues: { roles: [] },
    async onSubmit({ roles }) {
      if (roles.length === 0) {
        throw createFieldError('role_required', 'roles', 'roles is empty');
      }
      await updateMembers(records, member => ({
        status: 'active',
        roles: [...new Set([...member.roles, ...roles])],
      }));
      onDone?.();
      onClose();
    },
  });
  const title =
    records[0].status === 'pending'
      ? t('staff.roleActions.pending')
      : t('desk.staff.addRoles');
  return (
    <FormSheet
      title={title}
      subtitle={formatList(records.map(getDisplayName))}
      submitLabel={title}
      form={form}
      onClose={onClose}
    >
      <RolesField
        form={form}
        isManaged={records.some(({ isManaged }) => isManaged)}
      />
    </FormSheet>
  );
}
