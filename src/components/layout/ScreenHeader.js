import { NavigationRouteContext } from '@react-navigation/native';
import { useContext } from 'react';
import { useIsWide } from '../../hooks/useIsWide.js';
import { goBack, isTabScreen } from '../../utils/navigate.js';
import { findScreen } from '../../utils/screenRegistry.js';
import DeskHeader from './DeskHeader.js';
import { PaneContext, PaneHeader } from './Pane.js';
import PhoneHeader from './PhoneHeader.js';

export default function ScreenHeader({ actions, onBack, ...props }) {
  const isWide = useIsWide();
  const route = useContext(NavigationRouteContext);
  const closePane = useContext(PaneContext);
  const page = isWide ? findScreen(route?.name)?.page : undefined;
  const hasBack = route && !page && !isTabScreen(route.name);
  const WideHeader = closePane ? PaneHeader : DeskHeader;
  const Header = isWide ? WideHeader : PhoneHeader;
  return (
    <Header
      {...props}
      route={route}
      page={page}
      actions={actions.filter(Boolean)}
      onBack={
        onBack === undefined ? (closePane ?? (hasBack && goBack)) : onBack
      }
    />
  );
}
