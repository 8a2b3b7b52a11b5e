import { noticePosted, noticeShown, noticesSlice } from '../../../src/features/notices/slice';

test.each([
  ['info', 'info', 'second'],
  ['info', 'error', 'second'],
  ['error', 'error', 'second'],
  ['error', 'info', 'first'],
] as const)('of an unseen %s and then an %s, keeps the %s', (firstKind, secondKind, expected) => {
  const state = { pendingNotice: { kind: firstKind, message: 'first' } };

  const nextState = noticesSlice.reducer(
    state,
    noticePosted({ kind: secondKind, message: 'second' }),
  );

  expect(nextState.pendingNotice?.message).toBe(expected);
});

test('clears a notice once it has been shown', () => {
  const state = { pendingNotice: { kind: 'error', message: 'first' } } as const;

  expect(noticesSlice.reducer(state, noticeShown())).toEqual({ pendingNotice: null });
});
