export function useAppointmentReminders(): void {}
