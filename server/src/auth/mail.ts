import type { Language } from '@rollbook/core/languages';
import { Refusal } from '@rollbook/core/sync/wire';
import { createTransport } from 'nodemailer';
import { LETTERS } from './letters';
import { explainMailFailure } from './mail-failure';
import { CODE_MINUTES } from './sign-in-codes';

export type SendCode = (email: string, code: string, language: Language) => Promise<void>;

export interface MailSettings {
  smtpUrl: string;
  from: string;
}

/** nodemailer waits minutes by default, long after the person signing in has given up. */
const SMTP_TIMEOUT_MS = 10_000;

/** Mails each code, or prints it where no mail server is set. */
export function codeSender(mail: MailSettings | undefined, print: (line: string) => void): SendCode {
  if (!mail) return async (email, code) => print(`Sign-in code for ${email}: ${code}`);
  const transport = createTransport({
    url: mail.smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return async (email, code, language) => {
    try {
      await transport.sendMail({
        from: mail.from,
        to: { name: '', address: email },
        ...LETTERS[language](code, CODE_MINUTES),
        headers: { 'Content-Language': language },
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
