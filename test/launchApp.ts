import { startApp } from '../src/features/lifecycle/thunks';
import { createStore } from '../src/store/createStore';
import { createFakeServices, type FakeServices } from './fakes/createFakeServices';
import { createTestDatabase } from './setup/createTestDatabase';
import { writeStoredLibrary, type LibraryFixture } from './storedLibrary';

/** The fakes of one launch, and its store. */
export type TestApp = Awaited<ReturnType<typeof launchApp>>;

/** Runs pending promises, and the timers that are due within `durationMs`. */
export async function advanceTime(durationMs = 0) {
  await jest.advanceTimersByTimeAsync(durationMs);
}

/** A phone that holds `library`, on which the app has not started. */
export async function createPhone(library: LibraryFixture = {}) {
  const services = createFakeServices(createTestDatabase());
  await writeStoredLibrary(services, library);
  return services;
}

/** Starts the store with no screen mounted. */
export async function launchApp(services: FakeServices) {
  const store = createStore(services);
  void store.dispatch(startApp());
  await advanceTime();
  return { ...services, store, dispatch: store.dispatch, getState: store.getState };
}

export async function launchWithLibrary(library: LibraryFixture = {}) {
  return launchApp(await createPhone(library));
}

/** Ends the process without warning, and starts a new one on the same database and files. */
export function relaunchApp({ database, fileStorage }: FakeServices) {
  jest.clearAllTimers();
  return launchApp(createFakeServices(database, fileStorage));
}
