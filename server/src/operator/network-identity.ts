export interface Connection {
  /** The client's address, as `TRUSTED_PROXIES` reports it. */
  address: string;
  /** As they arrived. Anyone can write a header, so believe only what the network has signed. */
  headers: Record<string, string | string[] | undefined>;
}

export interface NetworkIdentity {
  /**
   * The number of the SIM whose own mobile data carries this connection, or null if that is not
   * certain. It must be null for tethered traffic: a guest on a hotspot is not the SIM's holder.
   * A failure, or no answer within 3 seconds, counts as null.
   */
  numberOf(connection: Connection): Promise<string | null>;
}
