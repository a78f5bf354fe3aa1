import {
  addManagedMember,
  editManagedMember,
} from '@estatecrew/domain/accounts/managedMembers.js';
import { formatPhone } from '@estatecrew/domain/accounts/phones.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/ui/AppText.js';
import FormSheet from '../../../components/sheets/FormSheet.js';
import TextField from '../../../components/forms/TextField.js';
import { useForm } from '../../../hooks/forms/useForm.js';
import { openRecord } from '../../../utils/navigate.js';
import { useWorkspace } from '../../../store/context.js';
import { createLocalId } from '../../../utils/localIds.js';
import RolesField from './RolesField.js';
import { useServerEdit } from '../hooks/useServerEdit.js';

/** Adds a phone-only member, or corrects the name and phone of `member`. */
export default function ManagedMemberSheet({ member, onClose }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const [localId] = useState(createLocalId);
  const saveEdit = useServerEdit(editManagedMember, member ?? {});
  const form = useForm({
    initialValues: {
      name: member?.name,
      phone: formatPhone(member?.phone),
      roles: [],
    },
    async onSubmit(payload) {
      const { id } = await (member
        ? saveEdit(payload)
        : workspace.runOnServer(addManagedMember, { localId, payload }));
      onClose();
      openRecord('members', id);
    },
  });
  return (
    <FormSheet
      title={t(member ? 'staff.editDetails' : 'staff.add')}
      form={form}
      onClose={onClose}
    >
      {!member && <AppText variant="detail">{t('staff.addHint')}</AppText>}
      <TextField
        form={form}
        name="name"
        label={t('profile.name')}
        autoCapitalize="words"
      />
      <TextField
        form={form}
        name="phone"
        label={t('profile.phone')}
        inputMode="tel"
      />
      {!member && <RolesField isManaged form={form} />}
    </FormSheet>
  );
}
