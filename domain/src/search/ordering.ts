import type { SearchRank } from './schemas';

export function compareText(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

/** The closest match first, and among equals whoever came last. */
export function compareRanks(a: SearchRank, b: SearchRank): number {
  return a.cost - b.cost || b.seenAt - a.seenAt || compareText(a.id, b.id);
}

/** How many items of a sorted list come before some point, by bisection. */
export function countBefore<Item>(
  sorted: Item[],
  isBefore: (item: Item) => boolean,
): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isBefore(sorted[middle] as Item)) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** The best few of many hits, in order, without sorting the rest. */
export function bestOf<Hit extends SearchRank>(
  hits: Hit[],
  count: number,
): Hit[] {
  const best: Hit[] = [];
  for (const hit of hits) {
    const worst = best[count - 1];
    if (!worst || compareRanks(hit, worst) < 0) {
      const place = countBefore(best, kept => compareRanks(kept, hit) < 0);
      best.splice(place, 0, hit);
      best.length = Math.min(best.length, count);
    }
  }
  return best;
}
