import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/ui/AppText.js';
import Field from '../../../components/forms/Field.js';
import Icon from '../../../components/ui/Icon.js';
import Row from '../../../components/layout/Row.js';
import Touchable from '../../../components/ui/Touchable.js';
import { COLORS, RADII, TONES } from '../../../constants/theme.js';
import { RESULT_APPEARANCE } from '../../../components/records/checks/appearance.js';

export default function PassFailField({ form, name, label }) {
  const { t } = useTranslation();
  return (
    <Field error={form.getError(name)}>
      <Row role="radiogroup" aria-label={label}>
        {Object.entries(RESULT_APPEARANCE).map(([value, { icon, tone }]) => {
          const isChecked = form.getValue(name) === value;
          const { fill, text } = TONES[tone];
          return (
            <Touchable
              key={value}
              role="radio"
              aria-checked={isChecked}
              onPress={() => form.setValue(name, value)}
              style={[
                styles.option,
                isChecked && { backgroundColor: fill, borderColor: text },
              ]}
            >
              {isChecked && <Icon name={icon} color={text} />}
              <AppText variant="strong" color={isChecked ? text : COLORS.body}>
                {t(`checks.answers.${value}`)}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 52,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.fill,
  },
});
