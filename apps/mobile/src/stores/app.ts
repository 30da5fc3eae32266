import { FIRST_PREFERENCES, type Preferences } from '@stagecue/storage';
import { create } from 'zustand';
import { services } from './services';
import { reportingFailure } from './toast';

interface AppState {
  phase: 'opening' | 'open-elsewhere' | 'failed' | 'ready';
  failure: Error | null;
  appearance: Preferences['appearance'];
}

export const useApp = create<AppState>(() => ({
  phase: 'opening',
  failure: null,
  appearance: FIRST_PREFERENCES.appearance,
}));

export function setAppearance(appearance: Preferences['appearance']) {
  useApp.setState({ appearance });
  reportingFailure(() =>
    services.storage.preferences.save('appearance', appearance),
  );
}
