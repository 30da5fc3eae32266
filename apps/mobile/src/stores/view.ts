import { attempt } from '@stagecue/models';
import { FIRST_VIEW, type SetView } from '@stagecue/storage';
import { create } from 'zustand';
import { services } from './services';
import { currentShow } from './show';

/** The open set's tab, page and script mode. */
export const useView = create<SetView>(() => FIRST_VIEW);

export function changeView(change: Partial<SetView>) {
  useView.setState(change);
  // A full disk must not get in the way of turning a page.
  attempt(() =>
    services.storage.preferences.saveView(
      currentShow().set.id,
      useView.getState(),
    ),
  );
}
