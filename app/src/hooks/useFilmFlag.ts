import type { FilmSummary } from '@forereel/core';
import { selectFlaggedFilmIds } from '@/store/selectors';
import { submitUndoableWrite } from '@/store/submitWrite';
import { playLightHaptic } from './haptics';
import { useStoreDispatch, useStoreSelector } from './useStore';

export type FilmFlag = 'saved' | 'hidden';

const RESULT_TEXTS = {
  saved: { on: 'saved to your library', off: 'removed from Saved' },
  hidden: { on: 'hidden', off: 'is no longer hidden' },
};

export function useFilmFlag(film: FilmSummary, flag: FilmFlag) {
  const dispatch = useStoreDispatch();
  const isSet = useStoreSelector(state =>
    selectFlaggedFilmIds(state)[flag].has(film.id),
  );

  function toggleFlag() {
    playLightHaptic();
    const write = { type: flag, film, value: !isSet };
    dispatch(
      submitUndoableWrite(
        write,
        `${film.title} ${RESULT_TEXTS[flag][isSet ? 'off' : 'on']}`,
      ),
    );
  }

  return { isSet, toggleFlag };
}
