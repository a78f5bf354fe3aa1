import { useEffect, useState } from 'react';
import Button from '../../src/components/ui/Button.js';
import { useAppStore } from '../../src/store/context.js';
import { selectActiveRun } from '../../src/store/patrolSelectors.js';

const ignoreError = () => {};

/** Adds a button to `QrScanner` for each label of the active run, which simulates scanning it. */
export const createLabelScanner = QrScanner =>
  function LabelScanner(props) {
    const getApi = useAppStore(state => state.getApi);
    const routeId = useAppStore(state => selectActiveRun(state)?.routeId);
    const [labels, setLabels] = useState([]);
    useEffect(() => {
      if (routeId) {
        getApi()
          .get(`/dev/labels/${routeId}`)
          .then(
            ({ data }) => setLabels(data),
            () => setLabels([]),
          );
      }
    }, [getApi, routeId]);
    return (
      <>
        {/* A missing camera must not close the scanner that holds the buttons. */}
        <QrScanner {...props} {...(routeId && { onError: ignoreError })} />
        {labels.map(({ name, text }) => (
          <Button
            key={text}
            variant="pill"
            icon="qr-code-outline"
            label={`Simulate scanning ${name}`}
            onPress={() => props.onScan(text)}
          />
        ))}
      </>
    );
  };
