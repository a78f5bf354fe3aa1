import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import PhotoGrid from '../../../components/photos/PhotoGrid.js';
import Button from '../../../components/ui/Button.js';
import { useAction } from '../../../hooks/forms/useAction.js';
import { getRemoteSource } from '../../../hooks/usePhotoSource.js';
import {
  useAppStore,
  usePlatform,
  useWorkspace,
} from '../../../store/context.js';

/** A document's photos and PDFs. The device keeps those that it has shown, for use offline. */
export default function DocumentFiles({
  document: { title, fileKeys, photoKeys },
}) {
  const { t } = useTranslation();
  const { photoStore } = usePlatform();
  const { api } = useWorkspace();
  const isOnline = useAppStore(state => state.isOnline);
  const [loadingKey, setLoadingKey] = useState(null);
  useEffect(() => {
    for (const key of isOnline ? photoKeys : []) {
      ['thumbnail', 'full'].forEach(size =>
        photoStore.keepDownload(key, getRemoteSource(api, key, size)),
      );
    }
  }, [photoStore, api, photoKeys, isOnline]);
  const openPdf = useAction(key => {
    setLoadingKey(key);
    return photoStore
      .openPdf(key, getRemoteSource(api, key), `${title}.pdf`)
      .finally(() => setLoadingKey(null));
  });
  const pdfKeys = fileKeys.filter(key => !photoKeys.includes(key));
  return (
    <>
      <PhotoGrid photoKeys={photoKeys} />
      {pdfKeys.map((key, index) => (
        <Button
          key={key}
          variant="pill"
          tone="red"
          icon="document-text-outline"
          label={
            t('documents.openPdf') + (pdfKeys.length > 1 ? ` ${index + 1}` : '')
          }
          isBusy={key === loadingKey}
          onPress={() => openPdf(key)}
        />
      ))}
    </>
  );
}
