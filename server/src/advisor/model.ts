export interface ModelMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export class ModelTimeout extends Error {}

/** The language model behind the advisor. */
export interface AdvisorModel {
  /** Rejects when it has no answer: with a `ModelTimeout` if it was too slow. */
  answer(messages: ModelMessage[]): Promise<string>;
}
