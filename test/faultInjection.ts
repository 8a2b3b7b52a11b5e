import { advanceTime, type TestApp } from './launchApp';

type AsyncMethod = (...parameters: never[]) => Promise<unknown>;

/** Calls take effect at once, but settle only after the returned function has been called. */
export function deferResults<Name extends string>(fake: Record<Name, AsyncMethod>, name: Name) {
  const originalMethod = fake[name];
  const resolvers: (() => void)[] = [];
  fake[name] = (...parameters) => {
    const release = new Promise<void>(resolve => resolvers.push(resolve));
    return originalMethod.apply(fake, parameters).finally(() => release);
  };
  return async function releaseResults() {
    fake[name] = originalMethod;
    resolvers.forEach(resolve => resolve());
    await advanceTime();
  };
}

/** Every write fails until `mockRestore` is called on the result. */
export function failWrites({ database }: TestApp) {
  return jest.spyOn(database, 'runStatement').mockRejectedValue(new Error('SQLITE_FULL'));
}

export function failNextWrite({ database }: TestApp) {
  jest.spyOn(database, 'runStatement').mockRejectedValueOnce(new Error('SQLITE_FULL'));
}
