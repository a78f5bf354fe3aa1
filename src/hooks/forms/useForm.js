import { parseInput } from '@estatecrew/domain/core/fields.js';
import { getIn, useFormik } from 'formik';
import { useEffect, useRef, useState } from 'react';
import { useWorkspace } from '../../store/context.js';
import { showToast } from '../../store/toasts.js';
import { describeError, describeFieldError } from '../../utils/errorText.js';
import { applyPrefill, isSameInput } from './draftValues.js';
import { useConflictReview } from './useConflictReview.js';

const BUSY_DELAY_MS = 150;

const reportDraftFailure = error => showToast(describeError(error), 'red');

/**
 * Form state for the field components. `toPayload(values)` is checked with `schema`
 * and given to `onSubmit`; a DomainError from any of the three is shown at its
 * fields, or by FormError.
 *
 * - `onSubmit(payload, values, reapplyOptions)` spreads `reapplyOptions` into its `dispatch`
 *   options. If the record has changed meanwhile, the form stays open and offers Reapply.
 * - With `draftKey`, input survives leaving and a restart while `hasChanges(values)`.
 * - `prefill` holds the initial values that come from the caller. If they differ when the
 *   form is opened again, they replace the earlier ones in its draft.
 */
export function useForm({
  schema,
  initialValues: defaultValues,
  prefill,
  toPayload = values => values,
  draftKey,
  hasChanges,
  onSubmit,
}) {
  const drafts = useWorkspace()?.drafts;
  const reviewConflict = useConflictReview();
  const initialValues = prefill
    ? { ...defaultValues, ...prefill, prefill }
    : defaultValues;
  const [isChanged] = useState(
    () => hasChanges ?? (input => !isSameInput(input, initialValues ?? {})),
  );
  const [restoredValues] = useState(() => {
    const draft = draftKey && drafts.get(draftKey);
    const restored = draft && {
      ...initialValues,
      ...(prefill ? applyPrefill(draft, prefill) : draft),
    };
    return restored && isChanged(restored) ? restored : null;
  });
  const [startValues] = useState(restoredValues ?? { ...initialValues });
  const [hasRestoredDraft, setHasRestoredDraft] = useState(
    Boolean(restoredValues),
  );
  const [error, setError] = useState(null);
  const [conflict, setConflict] = useState(null);
  const [savedValues, setSavedValues] = useState(null);
  const [pendingInputCount, setPendingInputCount] = useState(0);
  const isSubmitting = useRef(false);
  const removeDraft = () =>
    draftKey && drafts.remove(draftKey).catch(reportDraftFailure);

  const formik = useFormik({
    initialValues: startValues,
    validateOnChange: false,
    onSubmit: submittedValues => submitValues(submittedValues),
  });

  async function submitValues(
    submittedValues,
    reviewedVersion = conflict?.version,
  ) {
    try {
      const payload = toPayload(submittedValues);
      await onSubmit(
        schema ? parseInput(schema, payload) : payload,
        submittedValues,
        { reviewedVersion },
      );
      setError(null);
      setConflict(null);
      await (draftKey ? removeDraft() : setSavedValues(submittedValues));
    } catch (submitError) {
      const { item, version } = submitError.conflict ?? {};
      if (!item || version === reviewedVersion) {
        setError(submitError);
        return;
      }
      const { changes, isVisible } = reviewConflict(item);
      if (isVisible) {
        setError(null);
        setConflict({ version, changes });
      } else {
        await submitValues(submittedValues, version);
      }
    }
  }

  // A form is usually stored and closed within a frame, so it is not redrawn before that.
  async function submitWithoutRender() {
    const busyTimer = setTimeout(formik.setSubmitting, BUSY_DELAY_MS, true);
    await submitValues(formik.values);
    await new Promise(requestAnimationFrame);
    clearTimeout(busyTimer);
  }

  const { values, dirty } = formik;
  // Formik starts from a clone of its `initialValues`, and a reset returns to that very object.
  const [firstValues] = useState(values);
  const isEdited = values !== firstValues && values !== formik.initialValues;
  useEffect(() => {
    if (draftKey && isEdited) {
      (isChanged(values)
        ? drafts.save(draftKey, values)
        : drafts.remove(draftKey)
      ).catch(reportDraftFailure);
    }
  }, [drafts, draftKey, values, isEdited, isChanged]);

  function clearFieldError(current, path) {
    if (!current?.fields?.[path]) {
      return current;
    }
    const fields = Object.fromEntries(
      Object.entries(current.fields).filter(([key]) => key !== path),
    );
    return Object.keys(fields).length > 0 ? { ...current, fields } : null;
  }

  const clearError = path =>
    setError(current => clearFieldError(current, path));

  function replaceValues(nextValues) {
    isSubmitting.current = false;
    formik.resetForm({ values: nextValues });
    setHasRestoredDraft(false);
    setError(null);
    setConflict(null);
  }

  return {
    values,
    error,
    conflict,
    hasRestoredDraft,
    isDirty: dirty || hasRestoredDraft,
    hasUnsavedInput:
      dirty && !draftKey && !formik.isSubmitting && values !== savedValues,
    isSubmitting: isSubmitting.current || pendingInputCount > 0,
    getValue: path => getIn(values, path),
    getError: path =>
      error?.fields?.[path] && describeFieldError(error.fields[path]),
    setValue(path, value) {
      formik.setFieldValue(path, value);
      clearError(path);
    },
    clearError,
    /** Blocks `submit` until `promise`, which will set a value, has settled. */
    async waitForInput(promise) {
      setPendingInputCount(count => count + 1);
      await promise.finally(() => setPendingInputCount(count => count - 1));
    },
    async submit() {
      if (!isSubmitting.current && pendingInputCount === 0) {
        isSubmitting.current = true;
        // Input without a draft needs the render, which lifts the guard against leaving.
        await (draftKey || !initialValues
          ? submitWithoutRender()
          : formik.submitForm());
        isSubmitting.current = false;
        formik.setSubmitting(false);
      }
    },
    hasPendingInput: pendingInputCount > 0,
    /** Starts again from `nextValues`, and leaves the drafts as they are. The same event may change `draftKey`. */
    replaceValues,
    reset() {
      replaceValues(initialValues);
      removeDraft();
    },
  };
}
