export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface MailSender {
  /** Throws when a retry may succeed. */
  sendMail(mail: Mail): Promise<'sent' | 'recipient-refused'>;
}
