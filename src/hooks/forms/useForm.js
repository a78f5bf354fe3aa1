import { parseInput } from '@estatecrew/domain/core/fields.js';
import { getIn, useFormik } from 'formik';
import { useEffect, useRef, useState } from 'react';
import { useWorkspace } from '../../store/context.js';
import { showToast } from '../../store/toasts.js';
import { describeError, describeFieldError } from '../../utils/errorText.js';

const BUSY_DELAY_MS = 150;

const reportDraftFailure = error => showToast(describeError(error), 'red');

/**
 * Form state for the field components. `toPayload(values)` is checked with `schema`
 * and given to `onSubmit`; a DomainError from any of the three is shown at its
 * fields, or by FormError. With `draftKey`, input survives leaving and a restart.
 */
export function useForm({
  schema,
  initialValues,
  toPayload = values => values,
  draftKey,
  onSubmit,
}) {
  const drafts = useWorkspace()?.drafts;
  const [startValues] = useState(() => ({
    ...initialValues,
    ...(draftKey && drafts.get(draftKey)),
  }));
  const [hasRestoredDraft, setHasRestoredDraft] = useState(() =>
    Boolean(draftKey && drafts.get(draftKey)),
  );
  const [error, setError] = useState(null);
  const [savedValues, setSavedValues] = useState(null);
  const [pendingInputCount, setPendingInputCount] = useState(0);
  const isSubmitting = useRef(false);
  const removeDraft = () =>
    draftKey && drafts.remove(draftKey).catch(reportDraftFailure);

  const formik = useFormik({
    initialValues: startValues,
    validateOnChange: false,
    onSubmit: submitValues,
  });

  async function submitValues(submittedValues) {
    try {
      const payload = toPayload(submittedValues);
      await onSubmit(
        schema ? parseInput(schema, payload) : payload,
        submittedValues,
      );
      setError(null);
      await (draftKey ? removeDraft() : setSavedValues(submittedValues));
    } catch (submitError) {
      setError(submitError);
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
      drafts.save(draftKey, values).catch(reportDraftFailure);
    }
  }, [drafts, draftKey, values, isEdited]);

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

  return {
    values,
    error,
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
    reset() {
      formik.resetForm({ values: initialValues });
      setHasRestoredDraft(false);
      setError(null);
      removeDraft();
    },
  };
}
