import {create} from 'zustand';

export const useSettings = create(() => ({
  theme: 'system',
  language: 'system',
  notifications: true,
  remoteImages: true,
}));
