import type { FakeServices } from './fakes/createFakeServices';

export interface StorageFault {
  /** A failure rejects one call. After a termination, no call takes effect or settles. */
  kind: 'failure' | 'termination';
  callIndex: number;
}

/** Wraps the database, file storage and archiver. Calls pass uncounted until `startCounting`. */
export function interceptStorageCalls(services: FakeServices, fault?: StorageFault) {
  const callNames: string[] = [];
  let isCounting = false;

  function runCall(callName: string, callMethod: () => unknown) {
    if (!isCounting) {
      return callMethod();
    }
    const callIndex = callNames.length;
    callNames.push(callName);
    if (fault?.kind === 'failure' && callIndex === fault.callIndex) {
      return Promise.reject(new Error(`Injected failure in ${callName}`));
    }
    if (fault?.kind === 'termination' && callIndex >= fault.callIndex) {
      return new Promise(() => {});
    }
    return callMethod();
  }

  function wrapService<Service extends object>(service: Service) {
    return new Proxy(service, {
      get(target, name) {
        const member: unknown = Reflect.get(target, name);
        return typeof member === 'function'
          ? (...values: unknown[]) => runCall(String(name), () => member.apply(target, values))
          : member;
      },
    });
  }

  return {
    callNames,
    services: {
      ...services,
      archiver: wrapService(services.archiver),
      database: wrapService(services.database),
      fileStorage: wrapService(services.fileStorage),
    },
    startCounting() {
      isCounting = true;
    },
  };
}
