import { Injectable } from '@nestjs/common';
import { reindexItem } from '../feed/feed-index.js';

@Injectable()
export class SearchIndexService {
  /** Call in the same transaction as any change to an item. */
  update(tx, item) {
    return reindexItem(tx, item);
  }
}
