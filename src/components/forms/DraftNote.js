import { collectMediaKeys } from '@estatecrew/domain/core/command.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GAP, RADII, TONES } from '../../constants/theme.js';
import { useAction } from '../../hooks/forms/useAction.js';
import { useWorkspace } from '../../store/context.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import Row from '../layout/Row.js';

/** The notice of a useForm `form` with a restored draft, whose button deletes the draft and its photos. */
export default function DraftNote({ form }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const discardDraft = useAction(() => {
    form.reset();
    return workspace.releasePhotos(collectMediaKeys(form.values));
  });
  return (
    form.hasRestoredDraft && (
      <Row isSpread style={styles.note}>
        <AppText variant="detail" color={TONES.amber.text}>
          {t('drafts.restored')}
        </AppText>
        <Button
          variant="link"
          label={t('drafts.discard')}
          onPress={discardDraft}
          style={styles.button}
        />
      </Row>
    )
  );
}

const styles = StyleSheet.create({
  note: {
    paddingLeft: GAP,
    borderRadius: RADII.control,
    backgroundColor: TONES.amber.fill,
  },
  button: { flexShrink: 0 },
});
