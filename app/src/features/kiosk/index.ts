export { Kiosk } from './kiosk';
export { KioskRow } from './kiosk-row';
