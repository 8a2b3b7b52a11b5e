import { createAudioFileFixture, createBookmarkFixture } from '../factories';

/** Both files last ten minutes. */
export const INTERVIEW = createAudioFileFixture({ title: 'Interview' });
export const LECTURE = createAudioFileFixture({ title: 'Lecture', lastPositionMs: 30_000 });

/** At 01:05 in INTERVIEW. */
export const POINT = createBookmarkFixture(INTERVIEW, { title: 'Intro' });

/** From 02:00 to 02:30 in INTERVIEW. */
export const RANGE = createBookmarkFixture(INTERVIEW, {
  title: 'Answer',
  startMs: 120_000,
  endMs: 150_000,
});
