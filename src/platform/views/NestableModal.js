import { createContext, useContext, useState } from 'react';
import { Modal as NativeModal, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useSystemScreenCount } from '../systemScreens.js';

const IsNestedContext = createContext(false);

function WindowOverlay({ onRequestClose, children }) {
  const screenCount = useSystemScreenCount();
  const [initialCount] = useState(screenCount);
  // FullWindowOverlay would cover a system screen that opens after it.
  const isHidden = screenCount > initialCount;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={!isHidden}>
      <View
        collapsable={false}
        onAccessibilityEscape={onRequestClose}
        onStartShouldSetResponder={() => true}
        style={[StyleSheet.absoluteFill, isHidden && styles.hidden]}
      >
        {children}
      </View>
    </FullWindowOverlay>
  );
}

/**
 * The Modal of iOS. UIKit dismisses only the inner of two view controllers that unmount in one
 * commit, and the outer then intercepts every touch. A nested modal therefore has no view controller.
 */
export default function NestableModal(props) {
  return useContext(IsNestedContext) ? (
    <WindowOverlay {...props} />
  ) : (
    <IsNestedContext value>
      <NativeModal {...props} />
    </IsNestedContext>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0, pointerEvents: 'none' },
});
