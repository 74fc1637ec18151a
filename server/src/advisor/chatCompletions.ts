import { z } from 'zod';
import type { Settings } from '../settings';
import { ModelTimeout, type AdvisorModel } from './model';

// The app gives up after 15 s, and should hear the reason first.
const TIMEOUT_MS = 12_000;
const MAX_ANSWER_TOKENS = 500;
const MAX_ANSWER_LENGTH = 4_000;

const completionSchema = z.object({
  choices: z.array(z.object({ message: z.object({ content: z.string() }) })),
});

/** Takes the API's base address, such as `…/v1`, or the endpoint itself. */
function endpointAt(address: string): URL {
  const url = new URL(address);
  const base = url.pathname.replace(/(\/chat\/completions)?\/?$/, '');
  url.pathname = `${base}/chat/completions`;
  return url;
}

// These errors are logged, so they quote nothing of a body that may echo the user.
async function readAnswer(response: Response): Promise<string> {
  const body = await response.json().catch(() => null);
  if (!response.ok) {
    throw new Error(`The model's server answered ${response.status}.`);
  }
  const [choice] = completionSchema.safeParse(body).data?.choices ?? [];
  // PostgreSQL cannot store a NUL.
  const answer = choice?.message.content.replaceAll('\0', '').trim();
  if (!answer) {
    throw new Error("The model's reply holds no answer.");
  }
  return answer.slice(0, MAX_ANSWER_LENGTH);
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
      try {
        const response = await fetch(endpointAt(ADVISOR_URL), {
          method: 'POST',
          headers: {
            'content-type': 'application/json',
            ...(ADVISOR_KEY && { authorization: `Bearer ${ADVISOR_KEY}` }),
          },
          body: JSON.stringify({
            model: ADVISOR_MODEL,
            messages,
            max_tokens: MAX_ANSWER_TOKENS,
          }),
          signal,
        });
        return await readAnswer(response);
      } catch (error) {
        throw signal.aborted
          ? new ModelTimeout(`The model took over ${timeoutMs} ms.`)
          : error;
      }
    },
  };
}
