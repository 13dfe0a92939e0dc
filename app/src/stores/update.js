import { create } from 'zustand';

/** Set once the server has said that this version of the app is too old for it. */
export const useUpdate = create(() => ({ isNeeded: false, storeUrl: null }));
