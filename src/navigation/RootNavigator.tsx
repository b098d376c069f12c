import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';
import { LockScreen } from '@/screens/Lock/LockScreen';
import { StorageErrorScreen } from '@/screens/Lock/StorageErrorScreen';
import { SignInScreen } from '@/screens/SignIn/SignInScreen';
import type { AppState } from '@/sync/appRuntime';

import { SignedInNavigator } from './SignedInNavigator';
import type { IncomingLink } from './useIncomingLink';

interface RootNavigatorProps {
  state: Exclude<AppState, { status: 'starting' }>;
  incomingLink: IncomingLink | null;
}

export function RootNavigator({ state, incomingLink }: RootNavigatorProps) {
  const { system } = useServices();
  useEffect(() => system.hideSplashScreen(), [system]);

  switch (state.status) {
    case 'failed':
      return <StorageErrorScreen />;
    case 'signedOut':
      return <SignInScreen notice={state.notice} />;
    case 'locked':
      return <LockScreen />;
    case 'signedIn':
      return <SignedInNavigator incomingLink={incomingLink} />;
  }
}
