/** A growing list of integers outside the JavaScript heap. */
export class Uint32List {
  length = 0;
  private values = new Uint32Array(64);

  push(value: number) {
    if (this.length === this.values.length) {
      const values = new Uint32Array(2 * this.length);
      values.set(this.values);
      this.values = values;
    }
    this.values[this.length++] = value;
  }

  set(index: number, value: number) {
    this.values[index] = value;
  }

  toArray() {
    return this.values.slice(0, this.length);
  }
}
