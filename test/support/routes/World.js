import { ACTORS } from './actors';
import { formOf } from './values';

import * as records from './records';
/** A workshop, an owner and their records, each made when first asked for. */
export class World {
  made = new Map();

  constructor(server) {
    this.server = server;
  }

  /** What a function of `records.js` or `actors.js` makes in this world. */
  get(make) {
    if (!this.made.has(make)) {
      this.made.set(make, make(this));
    }
    return this.made.get(make);
  }

  actor(name) {
    return this.get(ACTORS[name]);
  }

  /** A record's id. A code, a key or an e-mail is its own. */
  id = async make => {
    const record = await this.get(make);
    return record.id ?? record;
  };

  /** Answers every actor and record by name. */
  async makeEverything() {
    const everything = {};
    for (const [name, make] of Object.entries({ ...ACTORS, ...records })) {
      everything[name] = await this.get(make);
    }
    return everything;
  }

  async send(actorName, { method, path, body }) {
    const actor = await this.actor(actorName);
    return actor.try(method, path, body?.file ? formOf(body) : body);
  }

  async post(actorName, path, body) {
    return (await this.actor(actorName)).post(path, body);
  }
}
