import { formatPhone } from '@nearlend/rules/account-fields';

export const contactsOf = ({ email, phone }) =>
  [email, phone && formatPhone(phone)].filter(Boolean);
