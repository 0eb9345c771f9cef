import type { Address } from './addresses';

export const CHANNELS = { phone: ['sms', 'whatsApp', 'call'], mail: ['mail'] } as const;
export type Channel = (typeof CHANNELS)[Address['kind']][number];

export interface Message {
  subject: string;
  text: string;
}

/** Opens the device's own app with the message ready. Nothing is sent until the user sends it there. */
export function linkTo({ target }: Address, channel: Channel, { subject, text }: Message): string {
  const body = encodeURIComponent(text);
  switch (channel) {
    case 'call':
      return `tel:${target}`;
    case 'sms':
      // Android reads the body after `?`, and iOS after `&`.
      return `sms:${target}?&body=${body}`;
    case 'whatsApp':
      return `https://wa.me/${target.slice(1)}?text=${body}`;
    case 'mail':
      return `mailto:${encodeURIComponent(target).replace('%40', '@')}?subject=${encodeURIComponent(subject)}&body=${body}`;
  }
}
