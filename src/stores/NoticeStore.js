import {create} from 'zustand';

export const useNotices = create(() => ({
  asked: false,
  // Null until the system has said.
  allowed: null,
  // The token that the server holds. Without one, the push channel is idle.
  registeredToken: null,
}));
