import { formOf, RECIPES } from './records';

const PLACEHOLDER = /<(\w+)>/g;

export function placeholdersIn({ path, body }) {
  const matches = JSON.stringify([path, body]).matchAll(PLACEHOLDER);
  return [...matches].map(([, name]) => name);
}

/** A workshop, an owner and their records, each made when first asked for. */
export class World {
  constructor(server) {
    this.made = { server };
  }

  async get(name) {
    if (!this.made[name]) {
      const [needs, make] = RECIPES[name];
      this.made[name] = await make(...(await this.getAll(needs)));
    }
    return this.made[name];
  }

  async getAll(names) {
    const things = [];
    for (const name of names) {
      things.push(await this.get(name));
    }
    return things;
  }

  /** Replaces each `<name>` with that record's id, or with the one in `instead`. */
  async fillIn(row, instead) {
    await this.getAll(placeholdersIn(row));
    const things = { ...this.made, ...instead };
    return JSON.parse(
      JSON.stringify(row).replace(
        PLACEHOLDER,
        (_, name) => things[name].id ?? things[name],
      ),
    );
  }

  async send(actorName, { method, path, body }) {
    const actor = await this.get(actorName);
    return actor.try(method, path, body?.file ? formOf(body) : body);
  }
}
