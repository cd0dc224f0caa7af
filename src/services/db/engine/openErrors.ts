/** A later release has migrated the database. */
export class NewerDatabaseError extends Error {}

/** The browser offers no file storage, as on a page without HTTPS. */
export class NoStorageError extends Error {}
