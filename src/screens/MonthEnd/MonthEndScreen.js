import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Screen from '../../components/layout/Screen.js';
import { GAP, PAGE_PADDING } from '../../constants/theme.js';
import { useContributions } from '../../hooks/useContributions.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import { useProject } from '../../store/context.js';
import { openScreen } from '../../utils/navigate.js';
import StepCards from './components/StepCards.js';

export default function MonthEndScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  // Every role that opens this screen has all steps, so the order of their hooks is stable.
  const steps = useContributions('monthEndSteps').map(step => ({
    ...step,
    status: step.useStatus(params),
  }));
  const [firstName] = useState(
    (steps.find(step => !step.status.isDone) ?? steps.at(-1)).name,
  );
  const findStep = stepName => steps.find(step => step.name === stepName);
  const { name, status, Component } =
    findStep(params.step) ?? findStep(firstName);
  const cards = (
    <StepCards
      steps={steps}
      selectedName={name}
      onSelect={step => navigation.setParams({ step })}
    />
  );
  return (
    <Screen
      title={t('screens.MonthEnd')}
      subtitle={useProject().name}
      width="table"
      scrolls={false}
      actions={[
        !isWide && {
          icon: 'pricetags-outline',
          label: t('screens.Charges'),
          onPress: () => openScreen('Charges'),
        },
      ]}
    >
      {isWide && <View style={styles.cards}>{cards}</View>}
      <Component
        key={name}
        header={isWide ? null : cards}
        status={status}
        onPeriodChange={period =>
          navigation.setParams({ step: name, [name]: period })
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { paddingHorizontal: PAGE_PADDING, paddingTop: GAP },
});
