import { getIn, setIn } from 'formik';
import { useStore } from 'zustand';
import ChipGroup from '../../src/components/ui/ChipGroup.js';
import Field from '../../src/components/forms/Field.js';
import { usePlatform } from '../../src/store/context.js';

/** Chooses the value at `path` of the dev state. `choices` holds the values by label. */
export default function DevSetting({ label, path, choices }) {
  const { store } = usePlatform().devControls;
  const value = useStore(store, state => getIn(state, path));
  return (
    <Field label={label}>
      <ChipGroup
        label={label}
        options={Object.keys(choices).map(key => ({
          label: key,
          value: choices[key],
        }))}
        value={value}
        onChange={chosen => store.setState(state => setIn(state, path, chosen))}
      />
    </Field>
  );
}
