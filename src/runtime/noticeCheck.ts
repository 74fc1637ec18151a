import type { Runtime } from './Runtime';

export async function checkWhileClosed(runtime: Runtime): Promise<void> {
  await runtime.restore();
}
