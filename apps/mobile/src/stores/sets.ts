import type { SetSummary } from '@stagecue/storage';
import { create } from 'zustand';
import { services } from './services';
import { reportingFailure } from './toast';

export const useSets = create<{ sets: SetSummary[] }>(() => ({ sets: [] }));

export async function refreshSets() {
  useSets.setState({ sets: await services.storage.shows.list() });
}

export const createSet = (name: string) =>
  services.storage.shows.create(name).then(refreshSets);

export const renameSet = (setId: string, name: string) =>
  services.storage.shows.rename(setId, name).then(refreshSets);

export const duplicateSet = (setId: string) =>
  reportingFailure(() =>
    services.storage.shows.duplicate(setId).then(refreshSets),
  );

export const deleteSet = (setId: string) =>
  reportingFailure(() =>
    services.storage.shows.remove(setId).then(refreshSets),
  );
