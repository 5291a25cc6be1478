import {create} from 'zustand';

export const useDraft = create(() => ({feedback: ''}));
