import { ProviderError } from './errors';

export interface Deadline {
  signal: AbortSignal;
  getRemainingMs(): number;
}

/** Runs `task`, and after `timeoutMs` aborts its signal and rejects with a `timeout` error. */
export async function runWithDeadline<T>(
  timeoutMs: number,
  task: (deadline: Deadline) => Promise<T>,
): Promise<T> {
  const controller = new AbortController();
  const endTime = performance.now() + timeoutMs;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => {
      reject(new ProviderError('timeout'));
      controller.abort();
    }, timeoutMs);
  });
  try {
    const deadline: Deadline = {
      signal: controller.signal,
      getRemainingMs: () => endTime - performance.now(),
    };
    return await Promise.race([task(deadline), timeout]);
  } finally {
    clearTimeout(timer);
  }
}
