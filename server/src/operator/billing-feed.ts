export interface BillingChange {
  /** Names this change. `changesSince` with it gives the changes that follow. */
  cursor: string;
  /** A feed kind, such as `lines` or `usage`. */
  kind: string;
  /** The whole record, which replaces any earlier one with the same key. */
  record: unknown;
}

export interface BillingFeed {
  /**
   * Up to `limit` changes after `cursor` (from the first, if it is null), in an order that never
   * changes. No change may later appear before one already given. An empty list means "up to date".
   */
  changesSince(cursor: string | null, limit: number): Promise<BillingChange[]>;
}
