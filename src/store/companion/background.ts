export function registerCompanionTasks() {}
