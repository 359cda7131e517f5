/** What a feature's queries run on: the database, or a transaction. Both have `prepared(text, values)`. */
export class Statements {
  async all(text, values) {
    return (await this.prepared(text, values)).rows;
  }

  async first(text, values) {
    return (await this.prepared(text, values)).rows[0];
  }
}
