import { deserialize, serialize } from 'node:v8';
import { deflateRawSync, inflateRawSync } from 'node:zlib';

const PAGE_SIZE = 100;

/** A long list of plain values, kept compressed outside the heap and read back a page at a time. */
export class PackedList<T> {
  length = 0;
  private readonly packed: Uint8Array[] = [];
  private page: T[] = [];

  push(item: T) {
    this.length += 1;
    if (this.page.push(item) < PAGE_SIZE) return;
    // Copied, because zlib returns a view that would keep a much larger buffer alive.
    this.packed.push(new Uint8Array(deflateRawSync(serialize(this.page), { level: 1 })));
    this.page = [];
  }

  *pages(): Generator<T[]> {
    for (const page of this.packed) yield deserialize(inflateRawSync(page));
    if (this.page.length > 0) yield this.page;
  }
}
