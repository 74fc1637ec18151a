const BLOCK_SIZE = 32;

interface Block<Holder> {
  holders: Holder[];
  /** All their codes as one text, which is far quicker to read than many short ones. */
  text: string;
}

function blockOf<Holder extends { codes: string }>(
  holders: Holder[],
): Block<Holder> {
  return { holders, text: holders.map(({ codes }) => codes).join(' ') };
}

/** Finds who has a fragment in their phone, document or plates. */
export class CodeList<Holder extends { codes: string }> {
  private blocks: Block<Holder>[] = [];

  add(holder: Holder): void {
    const last = this.blocks.at(-1);
    if (last && last.holders.length < BLOCK_SIZE) {
      this.blocks.splice(-1, 1, blockOf(last.holders.concat(holder)));
    } else {
      this.blocks.push(blockOf([holder]));
    }
  }

  remove(holder: Holder): void {
    this.blocks = this.blocks
      .map(block =>
        block.holders.includes(holder)
          ? blockOf(block.holders.filter(other => other !== holder))
          : block,
      )
      .filter(({ holders }) => holders.length > 0);
  }

  holding(fragment: string): Holder[] {
    return this.blocks
      .filter(({ text }) => text.includes(fragment))
      .flatMap(({ holders }) =>
        holders.filter(({ codes }) => codes.includes(fragment)),
      );
  }
}
