const BLOCK_SIZE = 32;

interface Block<Holder> {
  holders: Holder[];
  /** A line of codes for each holder. One text is far quicker to read than many. */
  text: string;
}

/** Finds who has a fragment in their phone, document or plates. */
export class CodeList<Holder> {
  private readonly blocks: Block<Holder>[] = [];

  add(codes: string, holder: Holder): void {
    const last = this.blocks.at(-1);
    if (last && last.holders.length < BLOCK_SIZE) {
      last.holders.push(holder);
      last.text = [last.text, codes].join('\n');
    } else {
      this.blocks.push({ holders: [holder], text: codes });
    }
  }

  remove(holder: Holder): void {
    const block = this.blocks.find(({ holders }) => holders.includes(holder));
    if (!block) {
      return;
    }
    const place = block.holders.indexOf(holder);
    block.holders.splice(place, 1);
    block.text = block.text
      .split('\n')
      .filter((_, line) => line !== place)
      .join('\n');
    if (block.holders.length === 0) {
      this.blocks.splice(this.blocks.indexOf(block), 1);
    }
  }

  holding(fragment: string): Holder[] {
    return this.blocks
      .filter(({ text }) => text.includes(fragment))
      .flatMap(({ holders, text }) => {
        const lines = text.split('\n');
        return holders.filter((_, line) => lines[line]?.includes(fragment));
      });
  }
}
