import { createTransport } from 'nodemailer';

import { isLoopbackHost } from '../config';

export interface Mailer {
  sendMail(message: { to: string; subject: string; text: string }): Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const url = new URL(smtpUrl);
  // Reset codes leave this machine only over TLS.
  if (!isLoopbackHost(url.hostname)) url.searchParams.set('requireTLS', 'true');
  const transport = createTransport(url.href);
  return {
    async sendMail({ to, subject, text }) {
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    },
  };
}
