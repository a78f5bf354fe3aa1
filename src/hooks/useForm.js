import { parseInput } from '@estatecrew/domain/core/fields.js';
import { getIn, useFormik } from 'formik';
import { useEffect, useRef, useState } from 'react';
import { useWorkspace } from '../store/context.js';
import { showToast } from '../store/toasts.js';
import { describeError, describeFieldError } from '../utils/errorText.js';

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
  const isSubmitting = useRef(false);
  const removeDraft = () =>
    draftKey && drafts.remove(draftKey).catch(reportDraftFailure);

  const formik = useFormik({
    initialValues: startValues,
    validateOnChange: false,
    async onSubmit(values) {
      try {
        const payload = toPayload(values);
        await onSubmit(schema ? parseInput(schema, payload) : payload, values);
        setError(null);
        setSavedValues(values);
        await removeDraft();
      } catch (submitError) {
        setError(submitError);
      } finally {
        isSubmitting.current = false;
      }
    },
  });

  const { values, dirty } = formik;
  useEffect(() => {
    if (draftKey && values !== formik.initialValues) {
      drafts.save(draftKey, values).catch(reportDraftFailure);
    }
  }, [drafts, draftKey, values, formik.initialValues]);

  function clearFieldError(current, path) {
    if (!current?.fields?.[path]) {
      return current;
    }
    const fields = Object.fromEntries(
      Object.entries(current.fields).filter(([key]) => key !== path),
    );
    return Object.keys(fields).length > 0 ? { ...current, fields } : null;
  }

  return {
    values,
    error,
    hasRestoredDraft,
    isDirty: dirty || hasRestoredDraft,
    hasUnsavedInput:
      dirty && !draftKey && !formik.isSubmitting && values !== savedValues,
    isSubmitting: formik.isSubmitting,
    getValue: path => getIn(values, path),
    getError: path =>
      error?.fields?.[path] && describeFieldError(error.fields[path]),
    setValue(path, value) {
      formik.setFieldValue(path, value);
      setError(current => clearFieldError(current, path));
    },
    submit() {
      if (!isSubmitting.current) {
        isSubmitting.current = true;
        formik.submitForm();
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
