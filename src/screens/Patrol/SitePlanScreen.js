import { createFieldError } from '@estatecrew/domain/core/errors.js';
import {
  createSitePlan,
  removeSitePlan,
} from '@estatecrew/domain/patrol/sitePlans.js';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import Button from '../../components/ui/Button.js';
import Card from '../../components/ui/Card.js';
import ChipGroup from '../../components/ui/ChipGroup.js';
import ConfirmSheet from '../../components/sheets/ConfirmSheet.js';
import DraftNote from '../../components/forms/DraftNote.js';
import EmptyState from '../../components/lists/EmptyState.js';
import Field from '../../components/forms/Field.js';
import Screen from '../../components/layout/Screen.js';
import SubmitButton from '../../components/forms/SubmitButton.js';
import { useAction } from '../../hooks/forms/useAction.js';
import { useForm } from '../../hooks/forms/useForm.js';
import { usePhotoPicker } from '../../hooks/usePhotoPicker.js';
import { usePhotoSource } from '../../hooks/usePhotoSource.js';
import { goBack } from '../../utils/navigate.js';
import { useWorkspace } from '../../store/context.js';
import { showToast } from '../../store/toasts.js';
import AnchorPicker from './components/routes/AnchorPicker.js';
import CoordinateFields from './components/routes/CoordinateFields.js';
import { formatCoordinates, parseCoordinates } from './utils/coordinates.js';
import { useSitePlan } from './components/RouteMap.js';

const NO_PLAN = { photoKey: null, anchors: [{}, {}] };

/** The picture's `source` and `aspectRatio`, or null until known. Only a newly chosen one is measured. */
function usePicture(photoKey, sitePlan) {
  const source = usePhotoSource(photoKey);
  const [measured, setMeasured] = useState(null);
  const aspectRatio = [sitePlan, measured].find(
    picture => picture?.photoKey === photoKey,
  )?.aspectRatio;
  useEffect(() => {
    if (source && !aspectRatio) {
      Image.getSize([source].flat()[0].uri, (width, height) =>
        setMeasured({ photoKey, aspectRatio: width / height }),
      );
    }
  }, [source, photoKey, aspectRatio]);
  return source && aspectRatio ? { source, aspectRatio } : null;
}

function parseAnchors(anchors) {
  if (anchors.some(({ x }) => x === undefined)) {
    throw createFieldError(
      'anchors_unmarked',
      'anchors',
      'each of anchors needs x and y',
    );
  }
  return anchors.map((anchor, index) => ({
    ...anchor,
    ...parseCoordinates(anchor, `anchors[${index}].`),
  }));
}

export default function SitePlanScreen() {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { pickPhotos } = usePhotoPicker();
  const sitePlan = useSitePlan();
  const [anchorIndex, setAnchorIndex] = useState(0);
  const [isRemoving, setIsRemoving] = useState(false);
  const form = useForm({
    draftKey: 'sitePlan',
    initialValues: sitePlan
      ? {
          photoKey: sitePlan.photoKey,
          anchors: sitePlan.anchors.map(anchor => ({
            ...anchor,
            ...formatCoordinates(anchor),
          })),
        }
      : NO_PLAN,
    async onSubmit({ photoKey, anchors }) {
      await workspace.dispatch(createSitePlan, {
        payload: {
          photoKey,
          aspectRatio: picture.aspectRatio,
          anchors: parseAnchors(anchors),
        },
      });
      showToast(t('sitePlan.saved'));
      goBack();
    },
  });
  const picture = usePicture(form.values.photoKey, sitePlan);
  const pointOptions = form.values.anchors.map((_anchor, index) => ({
    value: index,
    label: t('sitePlan.point', { number: index + 1 }),
  }));
  const choosePicture = useAction(async () => {
    const [photoKey] = await pickPhotos('library', 1);
    if (photoKey) {
      form.setValue('photoKey', photoKey);
    }
  });
  const chooseButtonProps = {
    icon: 'images-outline',
    label: t('sitePlan.choose'),
    onPress: choosePicture,
  };

  function markAnchor(point) {
    form.setValue(
      'anchors',
      form.values.anchors.map((anchor, index) =>
        index === anchorIndex ? { ...anchor, ...point } : anchor,
      ),
    );
    if (form.values.anchors[1].x === undefined) {
      setAnchorIndex(1);
    }
  }

  async function removePlan() {
    await workspace.dispatch(removeSitePlan, { recordId: sitePlan.id });
    form.reset();
    goBack();
  }

  return (
    <Screen
      title={t('screens.SitePlan')}
      subtitle={t('sitePlan.hint')}
      form={form}
      actions={[
        sitePlan && {
          icon: 'trash-outline',
          label: t('sitePlan.remove'),
          onPress: () => setIsRemoving(true),
        },
      ]}
      footer={picture && <SubmitButton form={form} icon="checkmark" />}
    >
      <DraftNote form={form} />
      {picture ? (
        <>
          <Card>
            <Field
              label={t('sitePlan.mark')}
              hint={t('sitePlan.markHint')}
              error={form.getError('anchors')}
            >
              <ChipGroup
                label={t('sitePlan.mark')}
                options={pointOptions}
                value={anchorIndex}
                onChange={setAnchorIndex}
              />
              <AnchorPicker
                {...picture}
                anchors={form.values.anchors}
                onPick={markAnchor}
              />
            </Field>
            <Button variant="pill" tone="blue" {...chooseButtonProps} />
          </Card>
          {pointOptions.map(({ value, label }) => (
            <Card key={value} title={label} icon="pin">
              <CoordinateFields form={form} prefix={`anchors[${value}].`} />
            </Card>
          ))}
        </>
      ) : (
        <EmptyState
          icon="image-outline"
          title={
            form.values.photoKey ? t('sitePlan.notLoaded') : t('sitePlan.empty')
          }
          hint={
            form.values.photoKey
              ? t('sitePlan.notLoadedHint')
              : t('sitePlan.emptyHint')
          }
        >
          <Button
            variant={form.values.photoKey ? 'secondary' : 'primary'}
            {...chooseButtonProps}
          />
        </EmptyState>
      )}
      {isRemoving && (
        <ConfirmSheet
          isDestructive
          title={t('sitePlan.remove')}
          message={t('sitePlan.removeHint')}
          confirmLabel={t('routes.remove')}
          onConfirm={removePlan}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </Screen>
  );
}
