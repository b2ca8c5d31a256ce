import type { FilmSummary } from '@forereel/core';
import { selectFlaggedFilmIds } from '@/store/selectors';
import { toggleFilmFlag } from '@/store/taps';
import type { FilmFlag } from '@/store/writes';
import { playLightHaptic } from './haptics';
import { useStoreDispatch, useStoreSelector } from './useStore';

export type { FilmFlag };

export function useFilmFlag(film: FilmSummary, flag: FilmFlag) {
  const dispatch = useStoreDispatch();
  const isSet = useStoreSelector(state =>
    selectFlaggedFilmIds(state)[flag].has(film.id),
  );

  function toggleFlag() {
    if (dispatch(toggleFilmFlag(film, flag))) playLightHaptic();
  }

  return { isSet, toggleFlag };
}
