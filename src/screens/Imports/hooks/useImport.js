import {
  MAX_FILE_MEGABYTES,
  MEGABYTE,
} from '@estatecrew/domain/imports/rules.js';
import { entities } from '@estatecrew/domain/registry.js';
import { useRef, useState } from 'react';
import { useAction } from '../../../hooks/forms/useAction.js';
import { usePlatform, useWorkspace } from '../../../store/context.js';
import { createLocalId } from '../../../utils/localIds.js';

const SIZE_ERROR = {
  code: 'file_too_large',
  details: { max: MAX_FILE_MEGABYTES },
};

const INITIAL_STATE = {
  source: null,
  // The options of the import route that the manager has chosen.
  options: {},
  preview: null,
  // `{ isSaving, sentFraction }` while a request is in flight.
  progress: null,
  error: null,
  result: null,
};

const toFormFields = options =>
  Object.fromEntries(
    Object.entries(options)
      .filter(([, value]) => value !== undefined && value !== null)
      .map(([name, value]) => [
        name,
        typeof value === 'string' ? value : JSON.stringify(value),
      ]),
  );

/** The steps of importing a file of `entity`: pick it, preview it under each choice, and confirm. */
export function useImport(entity) {
  const { filePicker } = usePlatform();
  const workspace = useWorkspace();
  const [state, setState] = useState(INITIAL_STATE);
  const latestRequest = useRef(null);

  /**
   * Uploads the file, and merges `getChanges(data)` into the state unless a later request has
   * replaced this one. Resolves to whether it did.
   */
  async function uploadFile(
    { source, options },
    { idempotencyKey, ...fields },
    getChanges,
  ) {
    const request = {};
    latestRequest.current = request;
    const updateState = changes =>
      latestRequest.current === request &&
      setState(current => ({ ...current, ...changes }));
    const isSaving = Boolean(idempotencyKey);
    updateState({
      source,
      options,
      error: null,
      progress: { isSaving, sentFraction: 0 },
    });
    try {
      const { data } = await workspace.api.upload(
        `/imports${entities[entity].path}${isSaving ? '' : '/preview'}`,
        {
          ...toFormFields({ ...options, ...fields }),
          // React Native's FormData percent-encodes the name in the file part.
          fileName: source.name,
          file: source.file,
        },
        {
          idempotencyKey,
          onUploadProgress: ({ progress = 0 }) =>
            request.hasEnded ||
            updateState({ progress: { isSaving, sentFraction: progress } }),
        },
      );
      updateState({ ...getChanges(data), progress: null });
      return latestRequest.current === request;
    } catch (error) {
      // A failed save or page keeps its preview and key, so that it can be repeated.
      updateState({
        error,
        progress: null,
        ...(!isSaving && !('offset' in fields) && { preview: null }),
      });
      return false;
    } finally {
      request.hasEnded = true;
    }
  }

  // A choice made during a save is ignored, since its preview would hide the result.
  const previewFile = (source, options) =>
    state.progress?.isSaving ||
    uploadFile({ source, options }, {}, data => ({
      preview: { ...data, idempotencyKey: createLocalId() },
    }));

  function resetImport() {
    latestRequest.current = null;
    setState(INITIAL_STATE);
  }

  return {
    ...state,
    resetImport,
    changeOptions: changes =>
      previewFile(state.source, { ...state.options, ...changes }),
    /** `options` are `{ sheetName, headerRowNumber }`. Other choices referred to the previous table. */
    selectTable: options => previewFile(state.source, options),
    /** Replaces the preview's samples with those from `offset` on. */
    loadRows: offset =>
      !state.progress &&
      uploadFile(state, { offset }, data => ({
        preview: { ...state.preview, ...data },
      })),

    pickFile: useAction(async () => {
      const source = await filePicker.pickSpreadsheet();
      if (!source) {
        return;
      }
      resetImport();
      if (source.size > MAX_FILE_MEGABYTES * MEGABYTE) {
        setState({ ...INITIAL_STATE, source, error: SIZE_ERROR });
      } else {
        previewFile(source, {});
      }
    }),

    confirmImport: useAction(async () => {
      const { counts, idempotencyKey } = state.preview;
      const skipRefusedRows = counts.refused > 0;
      await uploadFile(state, { idempotencyKey, skipRefusedRows }, result =>
        result.errors.length > 0 && !skipRefusedRows
          ? { preview: null, error: { code: 'preview_outdated' } }
          : { result },
      );
      workspace.synchronize();
    }),
  };
}
