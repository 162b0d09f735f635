// After a network sign-in, the server holds back changes until the user has entered an SMS code.
import { create } from 'zustand';

const useWaiting = create<{ requests: ((isConfirmed: boolean) => void)[] }>(() => ({
  requests: [],
}));

/** Resolves to true once the user has confirmed the session, or to false if they decline. */
export function askForConfirmation(): Promise<boolean> {
  return new Promise((resolve) =>
    useWaiting.setState(({ requests }) => ({ requests: [...requests, resolve] })),
  );
}

export function answerConfirmation(isConfirmed: boolean): void {
  const { requests } = useWaiting.getState();
  useWaiting.setState({ requests: [] });
  for (const resume of requests) resume(isConfirmed);
}

export function useIsConfirmationAsked(): boolean {
  return useWaiting(({ requests }) => requests.length > 0);
}
