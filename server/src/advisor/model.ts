export interface ModelMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

/** The language model behind the advisor. */
export interface AdvisorModel {
  answer(messages: ModelMessage[]): Promise<string>;
}
