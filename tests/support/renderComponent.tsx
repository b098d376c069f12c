import { render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';

import { UiProviders } from '@/components/UiProviders';
import { ServicesContext } from '@/hooks/useServices';
import type { AppServices } from '@/services/appServices';

import { createFakeServices, type FakeServices } from '../../dev/fakes/fakeServices';

/** Renders `element` in English with fake device services, without Firebase or a session. */
export function renderComponent(element: ReactElement): FakeServices {
  const services = createFakeServices();

  function Providers({ children }: PropsWithChildren) {
    return (
      <ServicesContext value={services as FakeServices & AppServices}>
        <UiProviders colorScheme="light" locale="en">
          {children}
        </UiProviders>
      </ServicesContext>
    );
  }

  render(element, { wrapper: Providers });
  return services;
}
