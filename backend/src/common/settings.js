import { isIP } from 'node:net';
import { resolve } from 'node:path';
import isEmail from 'validator/lib/isEmail.js';
import isFQDN from 'validator/lib/isFQDN.js';
import { OperatorError } from './operator-error.js';

const anyText = { expected: 'text', read: (text) => text };

const wholeNumber = (min, max) => ({
  expected: `a whole number from ${min} to ${max}`,
  read: (text) =>
    /^\d+$/.test(text) && +text >= min && +text <= max ? +text : undefined,
});

const matching = (expected, accepts) => ({
  expected,
  read: (text) => (accepts(text) ? text : undefined),
});

const isUrl = (text, ...protocols) =>
  URL.canParse(text) && protocols.includes(new URL(text).protocol);
const isWebUrl = (text) => isUrl(text, 'http:', 'https:');

const hasTwoDecimals = (currency) =>
  Intl.supportedValuesOf('currency').includes(currency) &&
  new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions()
    .maximumFractionDigits === 2;

const LOG_LEVELS = ['debug', 'info', 'warn', 'error'];

const KINDS = {
  PORT: wholeNumber(0, 65535),
  HOST: matching(
    'an IP address or a host name',
    (text) => isIP(text) || isFQDN(text, { require_tld: false }),
  ),
  DATA_DIR: anyText,
  DATABASE_URL: matching('a postgres:// URL', (text) =>
    /^postgres(ql)?:\/\//.test(text),
  ),
  PUBLIC_URL: matching(
    'an http:// or https:// address with no path',
    (text) => isWebUrl(text) && new URL(text).pathname === '/',
  ),
  CURRENCY: matching(
    'the code of a currency with two decimals, such as USD',
    hasTwoDecimals,
  ),
  RATE_LIMIT_SCALE: {
    expected: 'a number above 0',
    read: (text) => (+text > 0 && Number.isFinite(+text) ? +text : undefined),
  },
  PROXY_HOPS: wholeNumber(0, 5),
  LOG_LEVEL: matching(`one of ${LOG_LEVELS.join(', ')}`, (text) =>
    LOG_LEVELS.includes(text),
  ),
  MAP_TILE_URL: matching(
    'an http(s) URL that holds {z}, {x} and {y}',
    (text) =>
      isWebUrl(text) &&
      ['{z}', '{x}', '{y}'].every((part) => text.includes(part)),
  ),
  MAP_ATTRIBUTION: anyText,
  MAP_FILE: anyText,
  SMTP_URL: matching('an smtp:// or smtps:// URL', (text) =>
    isUrl(text, 'smtp:', 'smtps:'),
  ),
  MAIL_FROM: matching('an email address, with or without a name', (text) =>
    isEmail(text, { allow_display_name: true }),
  ),
  SMS_WEBHOOK_URL: matching(
    'an http(s) URL with no user name or password',
    (text) =>
      isWebUrl(text) && !new URL(text).username && !new URL(text).password,
  ),
  SMS_WEBHOOK_SECRET: anyText,
  LOG_CODES: wholeNumber(0, 1),
  CONTACT_EMAIL: matching('an email address', (text) => isEmail(text)),
  TERMS_URL: matching('an http(s) URL', isWebUrl),
  PRIVACY_URL: matching('an http(s) URL', isWebUrl),
  VOCABULARY_FILE: anyText,
  S3_ENDPOINT: matching('an http(s) URL', isWebUrl),
  S3_BUCKET: anyText,
  S3_REGION: anyText,
  S3_ACCESS_KEY_ID: anyText,
  S3_SECRET_ACCESS_KEY: anyText,
};

export class Settings {
  constructor(env) {
    const optional = (name) => {
      const text = env[name]?.trim();
      if (!text) return undefined;
      const value = KINDS[name].read(text);
      // The value may hold a password, so it is not repeated.
      if (value === undefined)
        throw new OperatorError(`${name} must be ${KINDS[name].expected}.`);
      return value;
    };
    const neededTo = (purpose) => (name) => {
      if (optional(name) === undefined)
        throw new OperatorError(`${name} must be set to ${purpose}.`);
      return optional(name);
    };
    const neededForS3 = neededTo('store photos in S3');

    this.port = optional('PORT') ?? 4000;
    this.host = optional('HOST') ?? '127.0.0.1';
    this.dataDir = resolve(optional('DATA_DIR') ?? 'data');
    this.databaseUrl = optional('DATABASE_URL');
    this.publicUrl = optional('PUBLIC_URL')?.replace(/\/$/, '');
    this.currency = optional('CURRENCY') ?? 'USD';
    this.rateLimitScale = optional('RATE_LIMIT_SCALE') ?? 1;
    this.proxyHops = optional('PROXY_HOPS');
    this.logLevel = optional('LOG_LEVEL') ?? 'info';
    this.mapTileUrl = optional('MAP_TILE_URL') ?? null;
    this.mapAttribution = optional('MAP_ATTRIBUTION') ?? null;
    this.vocabularyFile = optional('VOCABULARY_FILE');
    this.mapFile = optional('MAP_FILE');
    if (this.mapFile && this.mapTileUrl)
      throw new OperatorError('Set MAP_FILE or MAP_TILE_URL, not both.');
    this.mail = optional('SMTP_URL') && {
      url: optional('SMTP_URL'),
      from: neededTo('send email')('MAIL_FROM'),
    };
    this.sms = optional('SMS_WEBHOOK_URL') && {
      url: optional('SMS_WEBHOOK_URL'),
      secret: neededTo('sign text messages')('SMS_WEBHOOK_SECRET'),
    };
    this.logsCodes = Boolean(optional('LOG_CODES'));
    this.contactEmail = optional('CONTACT_EMAIL') ?? null;
    this.termsUrl = optional('TERMS_URL') ?? null;
    this.privacyUrl = optional('PRIVACY_URL') ?? null;
    this.demo = false;
    this.sampleSignIns = [];

    const usesS3 = Object.keys(KINDS).some(
      (name) => name.startsWith('S3_') && optional(name),
    );
    this.s3 = usesS3 && {
      endpoint: neededForS3('S3_ENDPOINT'),
      bucket: neededForS3('S3_BUCKET'),
      region: optional('S3_REGION') ?? 'us-east-1',
      accessKeyId: neededForS3('S3_ACCESS_KEY_ID'),
      secretAccessKey: neededForS3('S3_SECRET_ACCESS_KEY'),
    };
  }
}
