import { isOneSlipFrom } from './slips';

const BLOCK_SIZE = 64;
/** One slip leaves either these last characters as they were, or all before the one that precedes them. */
const TAIL_LENGTH = 3;

interface Block {
  /** Codes between line breaks. One text is far quicker to read than many. */
  text: string;
  /** For each code, where it ends in the text and whose it is. */
  ends: number[];
  slots: number[];
}

export const PLACEMENTS = ['whole', 'beginning', 'ending', 'inside'] as const;

/** The slots of those who have a fragment, by where it stands in their code. */
export type Holders = Record<(typeof PLACEMENTS)[number], number[]>;

function emptyBlock(): Block {
  return { text: '\n', ends: [], slots: [] };
}

function append(block: Block, code: string, slot: number): void {
  // Unlike `+`, this makes one flat text, which is smaller and ready to search.
  block.text = [block.text, code, '\n'].join('');
  block.ends.push(block.text.length - 1);
  block.slots.push(slot);
}

function codeAt({ text, ends }: Block, line: number): string {
  return text.slice((ends[line - 1] ?? 0) + 1, ends[line]);
}

function addHolders(
  { text, ends, slots }: Block,
  fragment: string,
  holders: Holders,
): void {
  const { length } = fragment;
  let line = -1;
  let start = 0;
  let end = 0;
  for (
    let at = text.indexOf(fragment);
    at >= 0;
    at = text.indexOf(fragment, end)
  ) {
    while (end < at) {
      start = end + 1;
      end = ends[++line] as number;
    }
    const slot = slots[line] as number;
    if (at === start) {
      (at + length === end ? holders.whole : holders.beginning).push(slot);
    } else {
      (text.startsWith(fragment, end - length)
        ? holders.ending
        : holders.inside
      ).push(slot);
    }
  }
}

/** A book's phones, or its documents, or its plates, each with its customer's slot. */
export class CodeList {
  private blocks: Block[] = [];

  add(code: string, slot: number): void {
    let last = this.blocks.at(-1);
    if (!last || last.slots.length >= BLOCK_SIZE) {
      last = emptyBlock();
      this.blocks.push(last);
    }
    append(last, code, slot);
  }

  remove(slot: number): void {
    for (const block of this.blocks.filter(({ slots }) =>
      slots.includes(slot),
    )) {
      const kept = emptyBlock();
      block.slots.forEach((other, line) => {
        if (other !== slot) {
          append(kept, codeAt(block, line), other);
        }
      });
      this.blocks.splice(
        this.blocks.indexOf(block),
        1,
        ...(kept.slots.length > 0 ? [kept] : []),
      );
    }
  }

  holding(fragment: string): Holders {
    const holders: Holders = {
      whole: [],
      beginning: [],
      ending: [],
      inside: [],
    };
    this.blocks.forEach(block => addHolders(block, fragment, holders));
    return holders;
  }

  /** Those with a code that is one wrong, missing, extra or swapped character away. */
  oneSlipFrom(typed: string): number[] {
    const slots: number[] = [];
    const head = `\n${typed.slice(0, -TAIL_LENGTH - 1)}`;
    const tail = `${typed.slice(-TAIL_LENGTH)}\n`;
    for (const intact of [head, tail]) {
      this.blocks.forEach(block => {
        const { text, ends } = block;
        for (
          let at = text.indexOf(intact);
          at >= 0;
          at = text.indexOf(intact, at + 1)
        ) {
          const line = ends.indexOf(text.indexOf('\n', at + 1));
          if (isOneSlipFrom(typed, codeAt(block, line))) {
            slots.push(block.slots[line] as number);
          }
        }
      });
    }
    return slots;
  }
}
