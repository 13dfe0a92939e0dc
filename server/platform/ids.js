import { v7 } from 'uuid';

/** Ids sort by creation, which keeps indexes compact. */
export const newId = () => v7();
