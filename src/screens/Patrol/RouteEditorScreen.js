import { createFieldError } from '@estatecrew/domain/core/errors.js';
import { defineTimeOfDayField } from '@estatecrew/domain/patrol/fields.js';
import {
  checkpointSchema,
  createRoute,
  editRoute,
} from '@estatecrew/domain/patrol/routeCommands.js';
import {
  LIST_FIELDS,
  mergeRouteEdit,
} from '@estatecrew/domain/patrol/routeMerge.js';
import { WEEKDAYS } from '@estatecrew/domain/patrol/rules.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/ui/AppText.js';
import Button from '../../components/ui/Button.js';
import Card from '../../components/ui/Card.js';
import ChipField from '../../components/forms/ChipField.js';
import ConfirmSheet from '../../components/sheets/ConfirmSheet.js';
import Note from '../../components/ui/Note.js';
import RecordFormScreen from '../../components/forms/RecordFormScreen.js';
import RecordLoader from '../../components/layout/RecordLoader.js';
import { formatShortWeekday } from '../../components/records/patrol/runText.js';
import SelectField from '../../components/forms/SelectField.js';
import TextField from '../../components/forms/TextField.js';
import { useAction } from '../../hooks/forms/useAction.js';
import { useAssigneeOptions } from '../../hooks/forms/useAssigneeOptions.js';
import { useForm } from '../../hooks/forms/useForm.js';
import { useRejectedItem } from '../../hooks/forms/useRejectedItem.js';
import { goBack } from '../../utils/navigate.js';
import { useWorkspace } from '../../store/context.js';
import { showToast } from '../../store/toasts.js';
import { pickChangedFields } from '../../utils/changedFields.js';
import CheckpointsField from './components/routes/CheckpointsField.js';
import RouteLabels from './components/routes/RouteLabels.js';

const EMPTY_ROUTE = { name: '', checkpoints: [], times: [], guardIds: [] };

const toValues = ({
  name,
  checkpoints,
  times,
  weekdays = WEEKDAYS,
  guardIds,
}) => ({
  name,
  checkpoints: checkpoints.map(checkpoint => checkpointSchema.cast(checkpoint)),
  times: times.join(', '),
  weekdays,
  guardIds,
});

function parseTimes(text) {
  const times = text.split(/[\s,;，；、]+/).filter(Boolean);
  if (!times.every(time => defineTimeOfDayField().isValidSync(time))) {
    throw createFieldError(
      'time_of_day_invalid',
      'times',
      `times ${text} has an entry that is not HH:mm`,
    );
  }
  return times;
}

/** The `editRoute` payload that changes `seenRoute` to `fields`, with the `base` of each changed list. */
function buildEdit(seenRoute, fields) {
  const seenFields = { ...toValues(seenRoute), times: seenRoute.times };
  const changes = pickChangedFields(fields, seenFields);
  const baseEntries = LIST_FIELDS.filter(name => changes[name]).map(name => [
    name,
    seenFields[name],
  ]);
  return { ...changes, base: Object.fromEntries(baseEntries) };
}

function RouteForm({ route, rejectedItem }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const guardOptions = useAssigneeOptions({
    roles: ['security', 'manager'],
    preferredRole: 'security',
  });
  const [isArchiving, setIsArchiving] = useState(false);
  const form = useForm({
    draftKey: !rejectedItem && `route:${route?.id ?? 'new'}`,
    initialValues: {
      ...toValues({
        ...EMPTY_ROUTE,
        ...route,
        ...mergeRouteEdit(route ?? EMPTY_ROUTE, rejectedItem?.payload ?? {}),
      }),
      base: { route },
    },
    hasChanges: ({ base, ...values }) =>
      JSON.stringify(values) !==
      JSON.stringify(toValues(base.route ?? EMPTY_ROUTE)),
    toPayload: values => ({
      ...values,
      times: parseTimes(values.times),
      guardIds: values.guardIds.filter(id =>
        guardOptions.some(({ value }) => value === id),
      ),
    }),
    async onSubmit({ base, ...fields }, _values, reapplyOptions) {
      const payload = base.route ? buildEdit(base.route, fields) : fields;
      await (rejectedItem
        ? workspace.resend(rejectedItem.localId, payload)
        : workspace.dispatch(route ? editRoute : createRoute, {
            recordId: route?.id,
            version: base.route?.version,
            seenFields: base.route,
            payload,
            ...reapplyOptions,
          }));
      showToast(t('routes.saved'));
      goBack();
    },
  });
  const setArchived = isArchived =>
    workspace.dispatch(editRoute, {
      recordId: route.id,
      payload: { isArchived },
    });
  const restoreRoute = useAction(() => setArchived(false));
  return (
    <RecordFormScreen
      title={route ? t('screens.RouteEditor') : t('routes.add')}
      subtitle={route?.name}
      form={form}
      actions={[
        route &&
          !route.archivedAt && {
            icon: 'archive-outline',
            label: t('routes.archive'),
            onPress: () => setIsArchiving(true),
          },
      ]}
    >
      {route?.archivedAt && (
        <Note text={t('errors.route_archived')}>
          <Button
            variant="link"
            label={t('routes.restore')}
            onPress={restoreRoute}
          />
        </Note>
      )}
      <Card>
        <TextField form={form} name="name" label={t('routes.name')} />
        <TextField
          form={form}
          name="times"
          label={t('routes.times')}
          hint={t('routes.timesHint')}
          keyboardType="numbers-and-punctuation"
        />
        <ChipField
          form={form}
          name="weekdays"
          label={t('routes.weekdays')}
          options={WEEKDAYS.map(value => ({
            value,
            label: formatShortWeekday(value),
          }))}
        />
        <SelectField
          form={form}
          name="guardIds"
          label={t('routes.guards')}
          options={guardOptions}
        />
      </Card>
      <CheckpointsField form={form} />
      {route && <RouteLabels route={route} />}
      {route && <AppText variant="caption">{t('routes.editHint')}</AppText>}
      {isArchiving && (
        <ConfirmSheet
          isDestructive
          title={t('routes.archive')}
          message={t('routes.archiveHint')}
          confirmLabel={t('routes.archiveConfirm')}
          onConfirm={() => setArchived(true)}
          onClose={() => setIsArchiving(false)}
        />
      )}
    </RecordFormScreen>
  );
}

/** Edits the route `id`, or a new one. `localId` names a rejected save to edit and resend. */
export default function RouteEditorScreen({ route: { params = {} } }) {
  const { t } = useTranslation();
  const rejectedItem = useRejectedItem(params.localId);
  return (
    <RecordLoader
      entity="routes"
      id={params.id}
      title={t('screens.RouteEditor')}
    >
      {route => <RouteForm route={route} rejectedItem={rejectedItem} />}
    </RecordLoader>
  );
}
