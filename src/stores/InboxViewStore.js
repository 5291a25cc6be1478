import {create} from 'zustand';

export const useInboxView = create(() => ({
  // Deleted on screen, whether or not the server's answers still list them.
  hiddenIds: [],
  // How many screens in view show the active address's mail.
  views: 0,
}));
