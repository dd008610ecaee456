import type { Mailer, MailMessage } from '../src/adapters/mail.ts';

export interface Mailbox extends Mailer {
  /** Returns the latest code sent to `email`, or to anyone if `email` is omitted. */
  findLatestCode: (email?: string) => { email: string; code: string } | null;
}

/** A mailer that keeps messages in memory instead of sending them. */
export function createMailbox(): Mailbox {
  const messages: MailMessage[] = [];
  return {
    sendMail(message) {
      messages.push(message);
      return Promise.resolve();
    },
    findLatestCode(email) {
      const message = messages.findLast(({ to }) => email === undefined || to === email);
      const code = message?.subject.match(/\d+/)?.[0];
      return message && code ? { email: message.to, code } : null;
    },
  };
}
