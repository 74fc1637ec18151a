/** What waits for the user: the red count on their appointments tab. */
export function useWaitingCount(): number {
  return 0;
}

export function useNoticePolling(): void {}
