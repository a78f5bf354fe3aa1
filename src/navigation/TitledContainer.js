import { NavigationContainer } from '@react-navigation/native';
import { startTransition, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../utils/text.js';
import { navigationRef } from '../utils/navigate.js';

/**
 * The NavigationContainer of `navigationRef`, whose page title names the current screen. It sets
 * the title when it renders, so it renders for each state, without its `children`.
 */
export default function TitledContainer(props) {
  const { t } = useTranslation();
  const [, setState] = useState();
  return (
    <NavigationContainer
      ref={navigationRef}
      documentTitle={{
        formatter: (_options, route) =>
          joinParts(route && t(`screens.${route.name}`), t('app.name')),
      }}
      onStateChange={state => startTransition(() => setState(state))}
      {...props}
    />
  );
}
