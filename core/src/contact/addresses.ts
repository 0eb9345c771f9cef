import { findPhoneNumbersInText, isSupportedCountry } from 'libphonenumber-js/min';

export interface Address {
  kind: 'phone' | 'mail';
  /** As it stands in the contact. */
  written: string;
  /** A phone number with its country's code, or a mail address. */
  target: string;
}

const MAIL_ADDRESS = /[\p{L}\d][\p{L}\d._%+'-]*@[\p{L}\d-]+(?:\.[\p{L}\d-]+)+/gu;

/** The numbers and mail addresses in a contact's free text. A number without a country's code is from `country`. */
export function addressesIn(contact: string, country = ''): Address[] {
  const mails = (contact.match(MAIL_ADDRESS) ?? []).map(
    (written): Address => ({ kind: 'mail', written, target: written }),
  );
  // The library takes what follows a comma or a semicolon for an extension.
  const text = contact.replace(MAIL_ADDRESS, '\n').replace(/[,;]/g, '\n');
  const phones = findPhoneNumbersInText(text, isSupportedCountry(country) ? country : undefined).map(
    ({ number, startsAt, endsAt }): Address => ({
      kind: 'phone',
      written: text.slice(startsAt, endsAt),
      target: number.number,
    }),
  );
  return [...new Map([...phones, ...mails].map((address) => [address.target, address])).values()];
}
