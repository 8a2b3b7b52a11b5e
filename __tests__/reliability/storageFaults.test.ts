import { advanceTime, createPhone, relaunchApp } from '../../test/launchApp';
import { interceptStorageCalls, type StorageFault } from '../../test/storageFaults';
import {
  INITIAL_LIBRARY,
  INITIAL_SUMMARY,
  launchForOperation,
  STORAGE_OPERATIONS,
  summarizeStoredLibrary,
  type StorageOperation,
} from '../../test/storageOperations';
import { readStoredLibrary } from '../../test/storedLibrary';

type Outcome = Awaited<ReturnType<typeof runAndRestart>>;

async function runAndRestart(operation: StorageOperation, fault?: StorageFault) {
  const phone = await createPhone(INITIAL_LIBRARY);
  const { services, callNames, startCounting } = interceptStorageCalls(phone, fault);
  // Only the store holds the wrapped services, so the test's own calls are not counted.
  const app = { ...(await launchForOperation(services, operation)), ...phone };

  startCounting();
  void operation.startOperation(app);
  await advanceTime();
  const isAcknowledged = operation.isAcknowledged(app.getState());
  await relaunchApp(phone);

  const { audioFiles, memos } = await readStoredLibrary(phone);
  return {
    faultedCall: fault && `${fault.callIndex}: ${callNames[fault.callIndex]}`,
    callCount: callNames.length,
    isAcknowledged,
    summary: await summarizeStoredLibrary(phone),
    referencedPaths: [...audioFiles, ...memos].map(row => `/storage/${row.fileUri}`).sort(),
    filePaths: phone.fileStorage.listFilePaths(),
  };
}

describe.each(STORAGE_OPERATIONS)('$name', operation => {
  const completedSummary = { ...INITIAL_SUMMARY, ...operation.expectedChanges };
  let faultlessOutcome: Outcome;

  beforeAll(async () => {
    faultlessOutcome = await runAndRestart(operation);
  });

  test('is stored when nothing fails', () => {
    expect(faultlessOutcome).toMatchObject({ isAcknowledged: true, summary: completedSummary });
  });

  // Each comparison includes faultedCall, so that a difference names the call that caused it.
  describe.each(['failure', 'termination'] as const)('with a %s at each storage call', kind => {
    const outcomes: Outcome[] = [];

    beforeAll(async () => {
      for (let callIndex = 0; callIndex < faultlessOutcome.callCount; callIndex += 1) {
        outcomes.push(await runAndRestart(operation, { kind, callIndex }));
      }
    });

    test('is prevented by at least one fault', () => {
      expect(outcomes.map(outcome => outcome.summary)).toContainEqual(INITIAL_SUMMARY);
    });

    test('is stored whole if acknowledged, and otherwise whole or not at all', () => {
      for (const { faultedCall, isAcknowledged, summary } of outcomes) {
        const allowedSummaries = [completedSummary, ...(isAcknowledged ? [] : [INITIAL_SUMMARY])];
        expect({ faultedCall, allowedSummaries }).toEqual({
          faultedCall,
          allowedSummaries: expect.arrayContaining([summary]),
        });
      }
    });

    test('leaves a file for every row and no other file', () => {
      for (const { faultedCall, filePaths, referencedPaths } of outcomes) {
        expect({ faultedCall, filePaths }).toEqual({ faultedCall, filePaths: referencedPaths });
      }
    });
  });
});
