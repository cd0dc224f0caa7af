export function registerReminderEvents() {}
