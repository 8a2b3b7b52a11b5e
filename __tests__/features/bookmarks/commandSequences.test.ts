import fc from 'fast-check';
import {
  deleteBookmark,
  undoBookmarkDeletion,
} from '../../../src/features/bookmarks/deletionThunks';
import { editBookmark, moveBookmarkBound } from '../../../src/features/bookmarks/thunks';
import { selectPendingRange } from '../../../src/features/marking/slice';
import { openAudioFile } from '../../../src/features/playback/loadThunks';
import { seekToPosition, skipBySeconds } from '../../../src/features/playback/transportThunks';
import { advanceTime, relaunchApp, type TestApp } from '../../../test/launchApp';
import { INTERVIEW, LECTURE } from '../../../test/player/fixtures';
import { ReferencePlayer } from '../../../test/player/ReferencePlayer';
import {
  launchPlayer,
  listShownBookmarks,
  readStoredBookmarks,
  readStoredPositionMs,
  tapBookmark,
  tapRangeToggle,
} from '../../../test/player/storeActions';

interface TestRun {
  app: TestApp;
  reference: ReferencePlayer;
}

/** Applies one user action to both the app and the reference. */
type Command = (run: TestRun) => Promise<unknown>;

/** A failing sequence is printed with each command's `name` and values. */
function defineCommand<Values extends unknown[]>(
  name: string,
  values: fc.Arbitrary<Values>,
  runCommand: (run: TestRun, ...values: Values) => Promise<unknown>,
): fc.Arbitrary<Command> {
  return values.map(chosenValues =>
    Object.assign((run: TestRun) => runCommand(run, ...chosenValues), {
      [fc.toStringMethod]: () => `${name} ${fc.stringify(chosenValues)}`,
    }),
  );
}

/** A command on any one of the listed bookmarks. It does nothing while there is none. */
function defineBookmarkCommand<Values extends unknown[]>(
  name: string,
  values: fc.Arbitrary<Values>,
  runCommand: (run: TestRun & { index: number; id: string }, ...values: Values) => Promise<unknown>,
) {
  return defineCommand(name, fc.tuple(fc.nat(9), values), async (run, choice, chosenValues) => {
    const bookmarks = listShownBookmarks(run.app);
    const index = choice % bookmarks.length;
    if (bookmarks[index]) {
      await runCommand({ ...run, index, id: bookmarks[index].id }, ...chosenValues);
    }
  });
}

// Few distinct values, so that equal times and times outside the file are frequent.
const anyPositionMs = fc.constantFrom(-1, 0, 1, 65_000, 120_000, 599_999, 600_000, 600_001);

const anyCommand = fc.oneof(
  defineCommand('wait', fc.tuple(fc.constantFrom(99, 100, 15_000)), (_run, durationMs) =>
    advanceTime(durationMs),
  ),
  defineCommand('seek', fc.tuple(anyPositionMs), ({ app, reference }, positionMs) => {
    reference.seekToPosition(positionMs);
    return app.dispatch(seekToPosition(positionMs));
  }),
  defineCommand('skip', fc.tuple(fc.constantFrom(-15, 30)), ({ app, reference }, offsetSec) => {
    reference.seekToPosition(reference.positionMs + offsetSec * 1000);
    return app.dispatch(skipBySeconds(offsetSec));
  }),
  defineCommand('tap Bookmark', fc.tuple(), ({ app, reference }) => {
    reference.tapBookmark();
    return tapBookmark(app);
  }),
  defineCommand('tap Mark In or Mark Out', fc.tuple(), ({ app, reference }) => {
    reference.tapRangeToggle();
    return tapRangeToggle(app);
  }),
  defineBookmarkCommand(
    'edit note',
    fc.tuple(fc.string({ unit: 'grapheme' })),
    ({ app, reference, index, id }, note) => {
      reference.editNote(index, note);
      return app.dispatch(editBookmark(id, { note }));
    },
  ),
  defineBookmarkCommand(
    'move bound',
    fc.tuple(fc.constantFrom('start', 'end'), anyPositionMs),
    ({ app, reference, index, id }, boundName, positionMs) => {
      reference.moveBound(index, boundName, positionMs);
      return app.dispatch(moveBookmarkBound(id, boundName, positionMs));
    },
  ),
  defineBookmarkCommand('delete', fc.tuple(), ({ app, reference, index, id }) => {
    reference.deleteBookmark(index);
    return app.dispatch(deleteBookmark(id));
  }),
  defineCommand('undo', fc.tuple(), ({ app, reference }) => {
    reference.undoDeletion();
    return app.dispatch(undoBookmarkDeletion());
  }),
  defineCommand(
    'reopen after',
    fc.tuple(fc.constantFrom('restart', 'another file')),
    async (run, cause) => {
      run.reference.reopenFile();
      if (cause === 'restart') {
        run.app = await relaunchApp(run.app);
      } else {
        await run.app.dispatch(openAudioFile(LECTURE.id));
      }
      await run.app.dispatch(openAudioFile(INTERVIEW.id));
    },
  ),
);

test('the store and the database match the reference after every command of any sequence', async () => {
  const anySequence = fc.array(anyCommand, { maxLength: 60, size: 'max' });

  const property = fc.asyncProperty(anySequence, async commands => {
    const run = { app: await launchPlayer(), reference: new ReferencePlayer() };
    for (const runCommand of commands) {
      await advanceTime(100);
      await runCommand(run);

      const { app, reference } = run;
      expect(listShownBookmarks(app)).toMatchObject(reference.listBookmarks());
      expect(await readStoredBookmarks(app)).toEqual(listShownBookmarks(app));
      expect(await readStoredPositionMs(app)).toBe(reference.positionMs);
      expect(app.playback.positionMs).toBe(reference.positionMs);
      expect(selectPendingRange(app.getState())?.startMs ?? null).toBe(reference.markInMs);
      expect(app.logger.errors).toEqual([]);
    }
  });

  await fc.assert(property, { seed: 20260310, numRuns: 30 });
});
