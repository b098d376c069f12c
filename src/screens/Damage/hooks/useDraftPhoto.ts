import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/components/toasts';
import { useServices } from '@/hooks/useServices';
import type { FilePath } from '@/services/mediaServices';

/** Returns the URI of a temporary image, or null when the user cancels. */
export type PhotoSource = () => Promise<string | null>;

export interface DraftPhoto {
  photo: { fileId: string; path: FilePath; uri: string } | null;
  isProcessing: boolean;
  /** Keeps the current photo when `source` is cancelled or fails. */
  attachPhoto: (source: PhotoSource) => Promise<void>;
  removePhoto: () => void;
}

/** Holds a form's downscaled photo, and removes its file when it is replaced or the form closes. */
export function useDraftPhoto(): DraftPhoto {
  const { t } = useTranslation();
  const { documents, files, system, reportError } = useServices();
  const [photo, setPhoto] = useState<DraftPhoto['photo']>(null);
  const [isProcessing, setIsProcessing] = useState(false);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  useEffect(() => {
    if (photo === null) return undefined;
    return () => void files.remove(photo.path).catch(reportError);
  }, [photo, files, reportError]);

  async function attachPhoto(source: PhotoSource): Promise<void> {
    const temporaryUris: string[] = [];
    setIsProcessing(true);
    try {
      const originalUri = await source();
      if (originalUri === null) return;
      temporaryUris.push(originalUri);
      const downscaledUri = await documents.downscaleImage(originalUri);
      temporaryUris.push(downscaledUri);

      const fileId = system.createId();
      // In the cache directory, the system reclaims the file of a form that was force-quit.
      const path = `cache/draftPhotos/${fileId}.jpg` as const;
      await files.importFile(downscaledUri, path);
      if (isMountedRef.current) setPhoto({ fileId, path, uri: files.getUri(path) });
      else await files.remove(path);
    } catch (error) {
      reportError(error);
      showErrorToast(t('damage.photo.failed'));
    } finally {
      setIsProcessing(false);
      await Promise.all(temporaryUris.map((uri) => files.removeTemporaryFile(uri))).catch(
        reportError,
      );
    }
  }

  return { photo, isProcessing, attachPhoto, removePhoto: () => setPhoto(null) };
}
