export { ContactDialog } from './contact-dialog';
