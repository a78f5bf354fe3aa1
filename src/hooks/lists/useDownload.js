import axios from 'axios';
import { useTranslation } from 'react-i18next';
import { usePlatform, useWorkspace } from '../../store/context.js';

/** Returns a function that saves the file at a project route, written in the user's language. */
export function useDownload() {
  const { i18n } = useTranslation();
  const { filePicker } = usePlatform();
  const { api } = useWorkspace();
  return (url, parameters, fileName) =>
    filePicker.saveDownload({
      uri: axios.getUri({
        baseURL: api.serverUrl,
        url,
        params: { ...parameters, language: i18n.language },
      }),
      headers: api.headers,
      fileName,
    });
}
