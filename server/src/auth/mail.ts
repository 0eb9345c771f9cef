import { Refusal } from '@rollbook/core/sync/wire';
import { createTransport } from 'nodemailer';
import { explainMailFailure } from './mail-failure';
import { CODE_MINUTES } from './sign-in-codes';

export type SendCode = (email: string, code: string) => Promise<void>;

export interface MailSettings {
  smtpUrl: string;
  from: string;
}

/** nodemailer waits minutes by default, long after the person signing in has given up. */
const SMTP_TIMEOUT_MS = 10_000;

const letterWith = (code: string): string => `Your Rollbook sign-in code is ${code}

It works once, for ${CODE_MINUTES} minutes.
If you did not ask for it, you can ignore this message.
`;

/** Mails each code, or prints it where no mail server is set. */
export function codeSender(mail: MailSettings | undefined, print: (line: string) => void): SendCode {
  if (!mail) return async (email, code) => print(`Sign-in code for ${email}: ${code}`);
  const transport = createTransport({
    url: mail.smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return async (email, code) => {
    try {
      await transport.sendMail({
        from: mail.from,
        to: { name: '', address: email },
        subject: `${code} is your Rollbook sign-in code`,
        text: letterWith(code),
      });
    } catch (error) {
      const refusal = new Refusal(
        'mail_failed',
        'The code could not be mailed. Check the address, or tell whoever runs the server.',
      );
      refusal.cause = explainMailFailure(error, { smtpUrl: mail.smtpUrl, email, code });
      throw refusal;
    }
  };
}
