import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { User } from '@/api/types';
import App from '@/app/App';
import { SECONDARY_SCREENS } from '@/app/secondaryScreens';
import type { Course } from '@/domain/course/types';
import { TRANSLATIONS } from '@/locales/translations';

import { createInMemoryServices, type InMemoryServices } from '../createInMemoryServices';
import { InMemoryApiServer } from '../InMemoryApiServer';

type Options = {
  /** Stored on the server before the app starts. */
  courses?: Course[];
  path?: string;
  server?: InMemoryApiServer;
  /** Pass the services of an earlier render to restart the same device. */
  services?: InMemoryServices;
  isSignedIn?: boolean;
};

export type RenderedApp = { services: InMemoryServices; server: InMemoryApiServer; user: User };

/** Renders the whole app at `path`, and resolves once its first sync has finished. */
export async function renderApp({
  courses = [],
  path = '/',
  server = new InMemoryApiServer(),
  services = createInMemoryServices(server),
  isSignedIn = true,
}: Options = {}): Promise<RenderedApp> {
  const user = server.seedUser();
  server.seedCourses(user.id, courses);
  if (isSignedIn && !(await services.tokenStorage.readTokens()))
    await server.seedSignIn(user.id, services);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`pawcours:/${path}`);

  render(<App services={services} screens={SECONDARY_SCREENS} translations={TRANSLATIONS} />);
  await waitFor(() => expect(screen.queryAllByRole('heading')).not.toHaveLength(0));
  await flushUpdates();
  return { services, server, user };
}

/** Lets pending promises, such as form validation and storage writes, finish. */
export async function flushUpdates(): Promise<void> {
  await act(() => new Promise((resolve) => setTimeout(resolve, 0)));
}
