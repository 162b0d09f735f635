export interface OrderDesk {
  submitOrder(): Promise<void>;
}
