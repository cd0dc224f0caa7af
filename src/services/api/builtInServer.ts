import config from '../../../planner.config.json';

/** The server that the app uses until Settings names another. */
export const BUILT_IN_SERVER: string = config.serverUrl;
