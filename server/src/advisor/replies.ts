import { z } from 'zod';

const MAX_ANSWER_LENGTH = 4_000;
const CUT_SHORT = ['length', 'content_filter'];

// Some servers leave out the opening tag, and thoughts that ran out lack the closing one.
const THOUGHTS = /^.*<\/think>|<think>.*$/gs;

const completionSchema = z.object({
  choices: z.array(
    z.object({
      message: z.object({ content: z.string().nullable() }),
      finish_reason: z.string().nullish(),
    }),
  ),
});

/** Leaves out the error's `message`, which may quote the rider or the key. */
const refusalSchema = z.object({
  error: z
    .object({ type: z.unknown(), code: z.unknown(), param: z.unknown() })
    .partial(),
});

/**
 * The answer in a reply of the chat protocol. Part of an answer is no answer,
 * since the missing end of a sentence can reverse it. What this throws is logged.
 */
export async function readAnswer(response: Response): Promise<string> {
  const body = await response.json().catch(() => null);
  if (!response.ok) {
    const cause = JSON.stringify(
      refusalSchema.safeParse(body).data?.error ?? {},
    );
    throw new Error(`The model's server answered ${response.status}: ${cause}`);
  }
  const [choice] = completionSchema.safeParse(body).data?.choices ?? [];
  if (choice?.finish_reason && CUT_SHORT.includes(choice.finish_reason)) {
    throw new Error(
      `The model's answer was cut short: ${choice.finish_reason}.`,
    );
  }
  // PostgreSQL cannot store a NUL.
  const answer = choice?.message.content
    ?.replace(THOUGHTS, '')
    .replaceAll('\0', '')
    .trim();
  if (!answer) {
    throw new Error("The model's reply holds no answer.");
  }
  if (answer.length > MAX_ANSWER_LENGTH) {
    throw new Error(
      `The model's answer is over ${MAX_ANSWER_LENGTH} characters.`,
    );
  }
  return answer;
}
