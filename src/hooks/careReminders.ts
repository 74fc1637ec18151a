export function useCareReminders(): void {}
