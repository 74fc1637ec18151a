import compress from '@fastify/compress';
import type { App } from './types';

/** Phones pay for every byte, so the headers that only web pages need are left out. */
const HEADERS = {
  // Android would keep answers in a disk cache that signing out does not wipe.
  'cache-control': 'no-store',
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
};

export async function keepAnswersLean(app: App): Promise<void> {
  app.addHook('onRequest', async (_, reply) => {
    reply.headers(HEADERS);
  });
  await app.register(compress, {
    // The one encoding that both Android and iOS ask for and decode unaided.
    encodings: ['gzip'],
    // Shorter blocks, so that each column of a packed book gets a code of its own.
    zlibOptions: { memLevel: 5 },
    globalDecompression: false,
  });
}
