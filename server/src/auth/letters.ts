import { type Language, matchLanguage } from '@rollbook/core/languages';
import Negotiator from 'negotiator';

interface Letter {
  subject: string;
  text: string;
}

/** The mail that carries a sign-in code, in each language. */
export const LETTERS: Record<Language, (code: string, minutes: number) => Letter> = {
  en: (code, minutes) => ({
    subject: `${code} is your Rollbook sign-in code`,
    text: `Your Rollbook sign-in code is ${code}

It works once, for ${minutes} minutes.
If you did not ask for it, you can ignore this message.
`,
  }),
  de: (code, minutes) => ({
    subject: `${code} ist dein Anmeldecode für Rollbook`,
    text: `Dein Anmeldecode für Rollbook lautet ${code}

Er gilt ${minutes} Minuten lang und nur einmal.
Wenn du ihn nicht angefordert hast, kannst du diese Nachricht ignorieren.
`,
  }),
  es: (code, minutes) => ({
    subject: `${code} es tu código de acceso a Rollbook`,
    text: `Tu código de acceso a Rollbook es ${code}

Sirve una sola vez, durante ${minutes} minutos.
Si no lo has pedido, puedes ignorar este mensaje.
`,
  }),
  fr: (code, minutes) => ({
    subject: `${code} est votre code de connexion à Rollbook`,
    text: `Votre code de connexion à Rollbook est ${code}

Il est valable une seule fois, pendant ${minutes} minutes.
Si vous ne l’avez pas demandé, vous pouvez ignorer ce message.
`,
  }),
  'pt-BR': (code, minutes) => ({
    subject: `${code} é o seu código de acesso ao Rollbook`,
    text: `Seu código de acesso ao Rollbook é ${code}

Ele vale uma única vez, por ${minutes} minutos.
Se você não o pediu, pode ignorar esta mensagem.
`,
  }),
};

/** The language that the app asked for, or else the best of the request's Accept-Language. */
export function letterLanguage(asked: string | null | undefined, acceptLanguage: string | undefined): Language {
  const accepted = new Negotiator({ headers: { 'accept-language': acceptLanguage } }).languages();
  return matchLanguage(asked ? [asked, ...accepted] : accepted);
}
