import parsePhoneNumber from 'libphonenumber-js/min';
import isEmail from 'validator/lib/isEmail.js';
import { defineCheck, optional, refine, text } from './checks.js';
import { LIMITS } from './limits.js';

const email = refine(
  text('your email address', { min: 1, max: 254 }),
  (value) =>
    isEmail(value)
      ? { value: value.normalize('NFC').toLowerCase() }
      : { error: 'Enter an email address such as name@example.com.' },
);

// Numbers copied from a contacts app come wrapped in invisible direction marks.
const INVISIBLE = /\p{Cf}/gu;

/** Without a `region`, such as "GB", a number needs its country code. */
export const phoneIn = (region) =>
  refine(text('your phone number', { min: 1, max: 40 }), (value) => {
    const typed = value.normalize('NFKC').replace(INVISIBLE, '');
    const readings = [
      parsePhoneNumber(typed.replace(/^00/, '+')),
      parsePhoneNumber(typed, { defaultCountry: region }),
    ].filter((reading) => reading?.isPossible());
    const parsed = readings.find((reading) => reading.isValid()) ?? readings[0];
    return parsed
      ? { value: parsed.number }
      : {
          error:
            'Enter the number with its country code, such as +44 7911 123456.',
        };
  });

const phone = phoneIn();

/** A checked number, spaced for reading. */
export const formatPhone = (number) =>
  parsePhoneNumber(number).formatInternational();

const CODE = new RegExp(`^\\d{${LIMITS.codeDigits}}$`);

const code = refine(text('the code', { min: 1, max: 40 }), (typed) => {
  const value = typed.normalize('NFKC').replace(/[\s\p{Cf}-]/gu, '');
  return CODE.test(value)
    ? { value }
    : { error: `The code has ${LIMITS.codeDigits} digits.` };
});

const passwordOf = (min) =>
  text('a password', { min, max: LIMITS.passwordMax, trim: false });
const newPassword = passwordOf(LIMITS.passwordMin);

export const SIGN_UP_FIELDS = { email, password: newPassword };
export const SIGN_IN_FIELDS = { email, password: passwordOf(1) };
export const PHONE_FIELDS = { phone };
export const PHONE_SIGN_IN_FIELDS = { phone, code };
export const RESET_REQUEST_FIELDS = { email };
export const RESET_FIELDS = { email, code, password: newPassword };

export const CODE_FIELDS = { code };

/** That a member is who their session says: one of the two. */
export const PROOF_FIELDS = {
  password: optional(SIGN_IN_FIELDS.password),
  code: optional(code),
};
export const NEW_PASSWORD_FIELDS = { newPassword };
export const NEW_EMAIL_FIELDS = { email };
export const MAIL_FIELDS = {
  mailsNotices: defineCheck({ type: 'boolean' }, (value) =>
    typeof value === 'boolean' ? { value } : { error: 'Give true or false.' },
  ),
};

/** Gives `{ email }` or `{ phone }`. */
export const contactIn = (region) =>
  refine(
    text('your email address or phone number', { min: 1, max: 254 }),
    (typed) => {
      const [name, check] = typed.includes('@')
        ? ['email', email]
        : ['phone', phoneIn(region)];
      const { value, error } = check(typed);
      return error ? { error } : { value: { [name]: value } };
    },
  );
