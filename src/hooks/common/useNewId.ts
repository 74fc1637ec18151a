import { useState } from 'react';
import { v4 as uuid } from 'uuid';

/** The id of the record that a form is about to create, steady across tries. */
export function useNewId(): string {
  return useState(() => uuid())[0];
}
