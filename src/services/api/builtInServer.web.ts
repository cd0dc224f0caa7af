/** The browser app is served by its own server. */
export const BUILT_IN_SERVER: string = window.location.origin;
