/** No match: above any sum of costs, and the most that a `Uint16Array` holds. */
export const UNREACHED = 65_535;

/** A cost for each customer, by their slot. It fills and reads far quicker than a `Map`. */
export class SlotCosts {
  readonly costs: Uint16Array;
  /** Those that have a cost. */
  readonly slots: number[] = [];

  constructor(slotCount: number) {
    this.costs = new Uint16Array(slotCount).fill(UNREACHED);
  }

  /** Gives these slots the cost, unless they have a lower one. */
  lower(slots: number[], cost: number): void {
    const { costs, slots: reached } = this;
    for (let i = 0; i < slots.length; i++) {
      const slot = slots[i] as number;
      const known = costs[slot] as number;
      if (cost < known) {
        costs[slot] = cost;
        if (known === UNREACHED) {
          reached.push(slot);
        }
      }
    }
  }
}
