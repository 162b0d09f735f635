export interface Sms {
  /** E.164. */
  to: string;
  text: string;
}

export interface SmsSender {
  /** Resolves once the gateway has taken the message. */
  send(sms: Sms): Promise<void>;
}
