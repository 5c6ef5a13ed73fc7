export interface MailMessage {
  to: string;
  subject: string;
  /** Plain text. */
  text: string;
}

/** The mail provider. The entry point hands in an implementation; the product holds none. */
export interface MailService {
  send(message: MailMessage): Promise<void>;
}
