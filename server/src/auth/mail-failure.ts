import { unescape as percentDecode } from 'node:querystring';
import { codeOf, messageOf } from '../failures';

interface Attempt {
  smtpUrl: string;
  email: string;
  code: string;
}

const LONGEST_QUOTE = 400;
const HIDDEN = '…';

/** By the SMTP command that failed, as nodemailer names it. */
const ADVICE: Record<string, string> = {
  'MAIL FROM': 'The mail server refused the sender. Check MAIL_FROM, and that SMTP_URL has a user and password.',
  'RCPT TO': 'The mail server refused the recipient. If it refuses everyone, check SMTP_URL and MAIL_FROM.',
  DATA: 'The mail server refused the message.',
};

function adviceFor(error: unknown): string {
  if (codeOf(error) === 'EAUTH') return 'The mail server refused the user and password in SMTP_URL.';
  const command = error instanceof Error && 'command' in error ? String(error.command) : '';
  return (
    ADVICE[command] ??
    'No connection to the mail server. Check the host and port in SMTP_URL: smtps:// for port 465, smtp:// for 587.'
  );
}

const lettersOf = (word: string): string => word.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

/** Mail servers quote what they were sent, an address sometimes without its domain. */
function withoutSecrets(text: string, { smtpUrl, email, code }: Attempt): string {
  const password = percentDecode(new URL(smtpUrl).password);
  const mailbox = lettersOf(email.slice(0, email.lastIndexOf('@')));
  return (password ? text.replaceAll(password, HIDDEN) : text)
    .replaceAll(code, HIDDEN)
    .replace(/\S+/g, (word) => (word.includes('@') || lettersOf(word) === mailbox ? HIDDEN : word));
}

/** One line for the server's log: what to check, then the mail server's own words. */
export function explainMailFailure(error: unknown, attempt: Attempt): string {
  const quote = withoutSecrets(messageOf(error), attempt).slice(0, LONGEST_QUOTE);
  return `${adviceFor(error)} (${codeOf(error)}: ${quote})`;
}
