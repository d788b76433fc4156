import { callbackify, promisify } from 'node:util';

import { simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerDataStream, type SMTPServerSession } from 'smtp-server';

import { listenOnPort } from '../src/http/http-server.js';
import type { Logger } from '../src/logger.js';
import type { MailMessage } from '../src/mailer.js';
import { EPHEMERAL_LOOPBACK_ADDRESS } from './loopback-server.js';

export interface SmtpInbox {
  smtpUrl: string;
  /** Returns the messages delivered to `address`, oldest first. */
  listMessages: (address: string) => MailMessage[];
  close: () => Promise<void>;
}

/** Starts an SMTP server on loopback that logs each subject and keeps the messages in memory. */
export async function startSmtpInbox(logger: Logger): Promise<SmtpInbox> {
  const messages: MailMessage[] = [];

  async function storeMessage(stream: SMTPServerDataStream, session: SMTPServerSession) {
    const { subject = '', text = '', html } = await simpleParser(stream);
    for (const { address } of session.envelope.rcptTo) {
      messages.push({ to: address, subject, text, html: html || '' });
      logger.info(`Mail to ${address}: ${subject}`);
    }
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: callbackify(storeMessage),
  });
  smtpServer.on('error', error => {
    logger.warn({ err: error }, 'SMTP connection failed');
  });
  const port = await listenOnPort(smtpServer.server, EPHEMERAL_LOOPBACK_ADDRESS);
  return {
    smtpUrl: `smtp://127.0.0.1:${port}`,
    listMessages: address => messages.filter(message => message.to === address),
    close: promisify(smtpServer.close.bind(smtpServer)),
  };
}
