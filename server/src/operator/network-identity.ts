export interface NetworkIdentity {
  numberOf(): Promise<void>;
}
