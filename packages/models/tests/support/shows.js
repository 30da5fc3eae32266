import {
  applyEdit,
  emptyShow,
  newCueSettings,
  putPin,
  replaceScript,
  saveCue,
} from '../../src';

const EMPTY = emptyShow({ id: 'set', name: 'Act One' });

export const edited = (show, ...edits) => edits.reduce(applyEdit, show);

export const addCue = (id, afterId) =>
  saveCue(
    { id, settings: { ...newCueSettings(id), name: id }, audio: null },
    afterId,
  );

/** One cue for each letter of `ids`. */
export const showOf = (ids, livePointer = 0) => {
  const show = edited(EMPTY, ...[...ids].map((id) => addCue(id)));
  return { ...show, set: { ...show.set, livePointer } };
};

export const draft = (pageCount, shifts) =>
  replaceScript({ pageCount }, 'script', shifts);

export const pin = (cueId, page, y = 0.5, action = 'play') =>
  putPin({
    id: `${cueId}${page}`,
    cueId,
    page,
    x: 0.5,
    y,
    action,
    inTray: false,
  });

/** Null means "End of cues". */
export const standbyCueId = ({ cues, set }) =>
  cues[set.livePointer]?.id ?? null;
