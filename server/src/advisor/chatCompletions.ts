import type { Settings } from '../settings';
import { ModelTimeout, type AdvisorModel } from './model';
import { readAnswer } from './replies';

// The app gives up after 15 s, and should hear the reason first.
const TIMEOUT_MS = 12_000;
// A reasoning model's thoughts count against it too.
const MAX_TOKENS = 2_000;

/** Takes the API's base address, such as `…/v1`, or the endpoint itself. */
function endpointAt(address: string): URL {
  const url = new URL(address);
  const base = url.pathname.replace(/(\/chat\/completions)?\/?$/, '');
  url.pathname = `${base}/chat/completions`;
  return url;
}

/** The protocol replaced `max_tokens`: newer models refuse it, and some servers know nothing else. */
async function withTokenLimit(
  post: (limit: object) => Promise<Response>,
): Promise<Response> {
  const response = await post({ max_completion_tokens: MAX_TOKENS });
  const isUnknownField =
    !response.ok &&
    (await response.clone().text()).includes('max_completion_tokens');
  return isUnknownField ? post({ max_tokens: MAX_TOKENS }) : response;
}

/** The model at `ADVISOR_URL`, over the OpenAI-compatible chat protocol. */
export function configuredModel(
  { ADVISOR_URL, ADVISOR_KEY, ADVISOR_MODEL }: Settings,
  timeoutMs: number = TIMEOUT_MS,
): AdvisorModel | null {
  if (!ADVISOR_URL) {
    return null;
  }
  return {
    async answer(messages) {
      const signal = AbortSignal.timeout(timeoutMs);
      const post = (limit: object): Promise<Response> =>
        fetch(endpointAt(ADVISOR_URL), {
          method: 'POST',
          headers: {
            'content-type': 'application/json',
            ...(ADVISOR_KEY && { authorization: `Bearer ${ADVISOR_KEY}` }),
          },
          body: JSON.stringify({
            model: ADVISOR_MODEL,
            messages,
            ...limit,
          }),
          signal,
        });
      try {
        return await readAnswer(await withTokenLimit(post));
      } catch (error) {
        throw signal.aborted
          ? new ModelTimeout(`The model took over ${timeoutMs} ms.`)
          : error;
      }
    },
  };
}
