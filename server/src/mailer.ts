import { pick } from 'lodash-es';
import { createTransport } from 'nodemailer';

// nodemailer's defaults are minutes; the app stops waiting for a response after 10 s.
const SMTP_TIMEOUT_MS = 4_000;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Resolves once the SMTP server has accepted `message`. */
  sendMail(message: MailMessage): Promise<void>;
}

export function createSmtpMailer({ smtpUrl, from }: { smtpUrl: string; from: string }): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail({ to, ...content }) {
      // nodemailer parses a string recipient as an address list; an object is one address.
      await transport
        .sendMail({ ...content, from, to: { name: '', address: to } })
        .catch(rethrowWithoutAddress);
    },
  };
}

/** An SMTP rejection quotes the recipient, who must not appear in the logs. */
function rethrowWithoutAddress(error: unknown): never {
  const details = pick(error, ['code', 'command', 'responseCode', 'syscall']);
  throw new Error(`SMTP delivery failed: ${JSON.stringify(details)}`);
}
