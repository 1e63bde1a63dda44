import {createTransport} from 'nodemailer';

const SMTP_TIMEOUT_MS = 8000;

export interface EmailSender {
  sendEmail(email: {to: string; subject: string; text: string}): Promise<void>;
}

export function createSmtpEmailSender(
  smtpUrl: string,
  from: string,
): EmailSender {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendEmail({to, subject, text}) {
      await transport.sendMail({
        from,
        to: {name: '', address: to},
        subject,
        text,
      });
    },
  };
}
