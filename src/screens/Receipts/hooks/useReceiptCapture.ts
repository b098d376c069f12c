import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/components/toasts';
import { MAX_MEDIA_BYTES } from '@/domain/media';
import type { PaymentMethod } from '@/domain/receipts/receiptLists';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import { useFormatters } from '@/i18n/useFormatters';

import { createDraftFromImages, createDraftFromPdf, RefusedFileError } from '../captureReceipt';

const MAX_MEGABYTES = MAX_MEDIA_BYTES / 2 ** 20;

export type ReceiptSource = 'scanner' | 'photo' | 'pdf';

interface ReceiptCapture {
  isReading: boolean;
  /** Makes a draft from `source` and opens its form. */
  captureReceipt(source: ReceiptSource): Promise<void>;
}

export function useReceiptCapture(
  paidWith: PaymentMethod,
  onCameraDenied: () => void,
): ReceiptCapture {
  const { t } = useTranslation();
  const { languageTag } = useFormatters();
  const navigation = useNavigation();
  const services = useServices();
  const context = { services, session: useSession(), languageTag, paidWith };
  const [isReading, setIsReading] = useState(false);
  const isRunningRef = useRef(false);

  async function pickImages(source: 'scanner' | 'photo'): Promise<string[] | null> {
    if (source === 'photo') {
      const photoUri = await services.documents.pickPhoto();
      return photoUri === null ? null : [photoUri];
    }
    if ((await services.camera.requestPermission()) === 'granted') {
      return services.documents.scanPages();
    }
    onCameraDenied();
    return null;
  }

  /** Returns the draft's id, or null when the user cancels. */
  async function createDraft(source: ReceiptSource): Promise<string | null> {
    if (source === 'pdf') {
      const pdfUri = await services.documents.pickPdf();
      return pdfUri === null ? null : (await createDraftFromPdf(context, pdfUri, null)).id;
    }
    const imageUris = await pickImages(source);
    if (imageUris === null) return null;
    setIsReading(true);
    return createDraftFromImages(context, imageUris);
  }

  async function captureReceipt(source: ReceiptSource): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    try {
      const receiptId = await createDraft(source);
      if (receiptId !== null) navigation.navigate('ReceiptForm', { receiptId });
    } catch (error) {
      const reason = error instanceof RefusedFileError ? error.reason : 'failed';
      if (reason === 'failed') services.reportError(error);
      showErrorToast(t(`receipts.capture.${reason}`, { megabytes: MAX_MEGABYTES }));
    } finally {
      isRunningRef.current = false;
      setIsReading(false);
    }
  }

  return { isReading, captureReceipt };
}
