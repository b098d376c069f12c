import { useEffect, useMemo, useState } from 'react';

import { useServices } from '@/hooks/useServices';

export interface IncomingLink {
  url: string;
  /** Set when a notification for this user brought the link. */
  userId?: string;
  markHandled(): void;
}

/** Holds the latest link from a widget, a notification or another app until the app is unlocked. */
export function useIncomingLink(): IncomingLink | null {
  const { links, push, reportError } = useServices();
  const [link, setLink] = useState<Omit<IncomingLink, 'markHandled'> | null>(null);

  useEffect(() => {
    links.getInitialUrl().then((url) => url !== null && setLink({ url }), reportError);
    return links.onUrl((url) => setLink({ url }));
  }, [links, reportError]);

  useEffect(() => push.onTap(({ link: url, userId }) => setLink({ url, userId })), [push]);

  return useMemo(() => link && { ...link, markHandled: () => setLink(null) }, [link]);
}
