import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useRejectionToast } from '@/components/useRejectionToast';
import { PushControllerContext } from '@/hooks/usePushController';
import { useRuntime } from '@/hooks/useRuntime';
import { useServices } from '@/hooks/useServices';
import { useIsPlanner, useSession } from '@/hooks/useSession';
import { PushPermissionSheet } from '@/screens/Notifications/PushPermissionSheet';
import { createPushController } from '@/sync/pushController';
import { useTheme } from '@/theme/useTheme';

import { getLinkAction } from './linking';
import { RootStack } from './RootStack';
import type { IncomingLink } from './useIncomingLink';

export function SignedInNavigator({ incomingLink }: { incomingLink: IncomingLink | null }) {
  const services = useServices();
  const { preferences } = useRuntime();
  const session = useSession();
  const { userId } = session;
  const isPlanner = useIsPlanner();
  const { colorScheme } = useTheme();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const [pushController] = useState(() => createPushController(services, session, preferences));

  useEffect(() => pushController.start(), [pushController]);
  useRejectionToast();

  useEffect(() => {
    if (!isReady || incomingLink === null) return;
    incomingLink.markHandled();
    const isForThisUser = (incomingLink.userId ?? userId) === userId;
    const action = getLinkAction(incomingLink.url, isPlanner);
    if (isForThisUser && action) navigationRef.dispatch(action);
  }, [incomingLink, isPlanner, isReady, navigationRef, userId]);

  return (
    <PushControllerContext value={pushController}>
      <NavigationContainer
        ref={navigationRef}
        theme={colorScheme === 'dark' ? DarkTheme : DefaultTheme}
        onReady={() => setIsReady(true)}
      >
        <RootStack />
      </NavigationContainer>
      <PushPermissionSheet />
    </PushControllerContext>
  );
}
