/** Names the app's stores. The demo build swaps this module for its own. */
export const STORAGE_NAME = 'planner';
