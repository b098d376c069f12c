import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useIsPlanner, useSession } from '@/hooks/useSession';
import { useTheme } from '@/theme/useTheme';

import { getLinkAction } from './linking';
import { RootStack } from './RootStack';
import type { IncomingLink } from './useIncomingLink';

export function SignedInNavigator({ incomingLink }: { incomingLink: IncomingLink | null }) {
  const { userId } = useSession();
  const isPlanner = useIsPlanner();
  const { colorScheme } = useTheme();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady || incomingLink === null) return;
    incomingLink.markHandled();
    const isForThisUser = (incomingLink.userId ?? userId) === userId;
    const action = getLinkAction(incomingLink.url, isPlanner);
    if (isForThisUser && action) navigationRef.dispatch(action);
  }, [incomingLink, isPlanner, isReady, navigationRef, userId]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={colorScheme === 'dark' ? DarkTheme : DefaultTheme}
      onReady={() => setIsReady(true)}
    >
      <RootStack />
    </NavigationContainer>
  );
}
