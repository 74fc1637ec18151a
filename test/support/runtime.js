import { Runtime } from '../../src/runtime/Runtime';

/** The real server that every app test shares, on the real clock. */
export const server = { url: process.env.SHARED_SERVER_URL };

/** The app without its screens. Pass `as` to sign in; otherwise it is a restart. */
export async function startRuntime(phone, as) {
  const runtime = new Runtime(phone.device, { apiUrl: server.url });
  await runtime.restore();
  if (as) {
    // The store freezes what it is given, and builders still change theirs.
    await runtime.account.begin(JSON.parse(JSON.stringify(as.signedIn)));
  }
  return runtime;
}
