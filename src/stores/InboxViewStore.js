import {create} from 'zustand';

export const useInboxView = create(() => ({
  // Deleted on screen while Undo is still on offer.
  hiddenIds: [],
  // How many screens in view show the active address's mail.
  views: 0,
}));
