import { updateMember } from '@estatecrew/domain/projects/updateMember.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/ui/AppText.js';
import Badge from '../../../components/ui/Badge.js';
import FormSheet from '../../../components/sheets/FormSheet.js';
import ListRow from '../../../components/lists/ListRow.js';
import SelectField from '../../../components/forms/SelectField.js';
import { useAssigneeOptions } from '../../../hooks/forms/useAssigneeOptions.js';
import { useForm } from '../../../hooks/forms/useForm.js';
import { getDisplayName } from '../../../hooks/useMemberName.js';
import { useOpenWork } from '../hooks/useOpenWork.js';
import { useServerEdit } from '../hooks/useServerEdit.js';

export const renderOpenWork = ({ label, hint, countText }) => (
  <ListRow
    key={label}
    isFilled
    title={label}
    hint={hint}
    accessory={<Badge tone="blue" label={countText} />}
  />
);

/** Removes an active member, offering their open work to a colleague, or declines a pending one. */
export default function RemovalSheet({ member, onClose }) {
  const { t } = useTranslation();
  const [{ status }] = useState(member);
  const openWork = useOpenWork(member.id);
  const colleagues = useAssigneeOptions({ preferredRole: member.roles[0] });
  const saveEdit = useServerEdit(updateMember, member);
  const form = useForm({
    onSubmit: ({ reassignToId }) =>
      saveEdit({ status: 'removed', reassignToId }).then(onClose),
  });
  const title = t(`staff.removalActions.${status}`);
  return (
    <FormSheet
      isDestructive
      title={title}
      subtitle={getDisplayName(member)}
      submitLabel={title}
      form={form}
      onClose={onClose}
    >
      <AppText>{t(`staff.removalMessages.${status}`)}</AppText>
      {openWork.map(renderOpenWork)}
      {openWork.some(({ isTransferable }) => isTransferable) && (
        <SelectField
          isOptional
          form={form}
          name="reassignToId"
          label={t('staff.reassignTo')}
          hint={t('staff.reassignHint')}
          options={colleagues.filter(({ value }) => value !== member.id)}
        />
      )}
    </FormSheet>
  );
}
