/** Runs a few jobs at a time. Members take turns, so that one's backlog holds up nobody else. */
export class FairLane {
  // In the order of their turns.
  #queues = new Map();
  #free;
  waiting = 0;

  constructor(width) {
    this.#free = width;
  }

  hasWaiting(memberId) {
    return this.#queues.has(memberId);
  }

  async run(memberId, job) {
    await new Promise((start) => {
      if (!this.hasWaiting(memberId)) this.#queues.set(memberId, []);
      this.#queues.get(memberId).push(start);
      this.waiting += 1;
      this.#startNext();
    });
    try {
      return await job();
    } finally {
      this.#free += 1;
      this.#sendToBack(memberId);
      this.#startNext();
    }
  }

  #startNext() {
    if (this.#free === 0 || this.waiting === 0) return;
    const [[memberId, queue]] = this.#queues;
    this.#free -= 1;
    this.waiting -= 1;
    queue.shift()();
    this.#sendToBack(memberId);
  }

  #sendToBack(memberId) {
    const queue = this.#queues.get(memberId);
    this.#queues.delete(memberId);
    if (queue?.length > 0) this.#queues.set(memberId, queue);
  }
}
