import { useState } from 'react';

import { useLocalWrite } from '@/components/useLocalWrite';
import type { DamageFormValues } from '@/domain/damage/damageForm';
import type { DamageSubject } from '@/domain/damage/damageReports';
import { formatMediaKey } from '@/domain/media';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import { getPendingMediaPath } from '@/repositories/mediaStore';

import type { DraftPhoto } from './useDraftPhoto';

/** Returns a function that queues a report with `photo`, and tells whether that succeeded. */
export function useSaveReport(
  subject: DamageSubject,
  photo: DraftPhoto['photo'],
): (values: DamageFormValues) => Promise<boolean> {
  const { clock, files, system } = useServices();
  const { queue, userId } = useSession();
  const runWrite = useLocalWrite();
  const [id] = useState(() => system.createId());

  async function enqueueReport(values: DamageFormValues, photoPath: string | null): Promise<void> {
    const report = {
      ...subject,
      ...values,
      id,
      userId,
      photoPath,
      createdAt: clock.now(),
      resolvedAt: null,
      updatedAt: null,
      recentMutationIds: [],
    };
    await queue.save('damageReports', report, null);
  }

  async function saveReport(values: DamageFormValues): Promise<void> {
    if (photo === null) return enqueueReport(values, null);

    const key = formatMediaKey({
      collection: 'damageReports',
      ownerId: userId,
      fileId: photo.fileId,
      extension: 'jpg',
    });
    await files.move(photo.path, getPendingMediaPath(key));
    try {
      await enqueueReport(values, key);
    } catch (error) {
      // The form stays open, and needs its photo for the next attempt.
      await files.move(getPendingMediaPath(key), photo.path);
      throw error;
    }
  }

  return (values) => runWrite(() => saveReport(values));
}
