/** The server's only source of time. Tests inject their own. */
export class Clock {
  now() {
    return new Date(Date.now());
  }

  after(milliseconds) {
    return new Date(this.now().getTime() + milliseconds);
  }
}
