import fs from 'node:fs';
import path from 'node:path';
import {ErrorCode, PLANS} from '@dewpost/rules';
import {LANGUAGE_NAMES} from '../src/I18n';
import {THEMES} from '../src/Palettes';

const ROOT = path.join(__dirname, '..');
const LANGUAGES = Object.keys(LANGUAGE_NAMES);
const PLURAL = /_(one|many|other)$/;

const read = file => fs.readFileSync(path.join(ROOT, file), 'utf8');
const found = (text, pattern) => [...text.matchAll(pattern)].map(hit => hit[1]);
const quoted = texts => found(texts.join(), /(?<!== )'([\w.]+)'/g);
const unique = items => [...new Set(items)].sort();

const flatten = (node, trail = []) =>
  typeof node === 'string'
    ? [[trail.join('.'), node]]
    : Object.keys(node).flatMap(name => flatten(node[name], [...trail, name]));

const stringsOf = language =>
  Object.fromEntries(flatten(JSON.parse(read(`src/locales/${language}.json`))));

const english = stringsOf('en');
const keys = unique(Object.keys(english).map(key => key.replace(PLURAL, '')));

const app = fs
  .readdirSync(path.join(ROOT, 'src'), {recursive: true})
  .filter(file => file.endsWith('.js') && !file.includes('__tests__'))
  .map(file => read(`src/${file}`))
  .join('\n');

const reasonsIn = file => quoted(found(read(file), /return ([^;]*'[^;]*);/g));
const answersFor = field =>
  quoted(
    found(
      read('server/src/domains/schemas.js'),
      new RegExp(`\\b${field}: [^[]*oneOf\\(([^)]+)`, 'g'),
    ),
  );

const RULE_REASONS = {
  [ErrorCode.INVALID_LOCAL_PART]: [
    ...reasonsIn('rules/localPart.js'),
    'has_domain',
  ],
  [ErrorCode.INVALID_DOMAIN]: reasonsIn('rules/domainName.js'),
  [ErrorCode.LIMIT_REACHED]: ['domains'],
  [ErrorCode.NOT_FOUND]: ['message'],
};

// The endings of each key that the app puts together as it runs.
const ENDINGS = {
  'address.readOnlyBecause': ['lapsed', 'surplus', 'domain'],
  'domain.hint': answersFor('hint'),
  'domain.record.field': ['host', 'value', 'priority'],
  'domain.record.state': ['found', 'missing', 'wrong'],
  'domain.status': answersFor('status'),
  'domain.suspendedBecause': answersFor('suspended_reason'),
  error: [
    // Billing words this one as an unconfirmed purchase.
    ...Object.values(ErrorCode).filter(
      code => code !== ErrorCode.BILLING_UNAVAILABLE,
    ),
    ...quoted(found(app, /\b(?:failure|failAs)\(([^,)]+)/g)),
    ...Object.entries(RULE_REASONS).flatMap(([code, reasons]) =>
      reasons.map(reason => `${code}_${reason}`),
    ),
  ],
  'language.name': LANGUAGES,
  'legal.page': ['privacy', 'terms'],
  'legal.text': ['privacy', 'terms'],
  'link.purpose': ['confirm', 'sign_in', 'reset', 'unknown'],
  'premium.buy': PLANS,
  'premium.feature': ['addresses', 'kept', 'domain', 'noAds'],
  'premium.per': PLANS,
  'premium.plan': PLANS,
  'status.trouble': ['offline', ErrorCode.UNAVAILABLE],
  tab: ['Home', 'Inbox', 'More'],
  'theme.name': THEMES,
};

const asked = [
  ...quoted(found(app, /\bt\(\s*('[^']+'|\[[^\]]+\])/g)),
  ...Object.entries(ENDINGS).flatMap(([start, endings]) =>
    endings.map(ending => `${start}.${ending}`),
  ),
];
const isWithin = (key, group) => `${key}.`.startsWith(`${group}.`);

describe('English', () => {
  test('knows the endings of every key that is put together', () => {
    expect(unique(found(app, /\bt\(\[?`([\w.]+)\.\$/g))).toEqual(
      Object.keys(ENDINGS),
    );
  });

  test('has words for every key, error code and reason', () => {
    expect(asked.filter(ask => !keys.some(key => isWithin(key, ask)))).toEqual(
      [],
    );
  });

  test('has no unused key', () => {
    expect(keys.filter(key => !asked.some(ask => isWithin(key, ask)))).toEqual(
      [],
    );
  });
});

// Words that each language really does share with English.
const SHARED = {
  de: /Offline|Name|Domain|Live|Details|App|System|Host|[KM]?B|mail\.example\.com/,
  fr: /App|Rose|Notifications|min|h|mail\.example\.com/,
  es: /App|Plan|Host|min|h|[KM]?B/,
};

describe.each(LANGUAGES.filter(language => language !== 'en'))(
  '%s',
  language => {
    const strings = Object.entries(stringsOf(language));
    const original = key =>
      english[key] ?? english[key.replace(PLURAL, '_other')];

    test('has the same keys, in the plural forms that it needs', () => {
      const {pluralCategories} = new Intl.PluralRules(
        language,
      ).resolvedOptions();
      const wanted = keys.flatMap(key =>
        key in english ? key : pluralCategories.map(form => `${key}_${form}`),
      );
      expect(unique(strings.map(([key]) => key))).toEqual(unique(wanted));
    });

    test('keeps every placeholder', () => {
      const slots = (text = '') => unique(found(text, /\{\{(.+?)\}\}/g)).join();
      expect(
        strings.filter(([key, text]) => slots(text) !== slots(original(key))),
      ).toEqual([]);
    });

    test('leaves nothing in English', () => {
      const allowed = new RegExp(
        `\\{\\{.+?\\}\\}|\\b(Dewpost|Premium|${SHARED[language].source})\\b`,
        'g',
      );
      const hasWords = text => /[a-z]/i.test(text.replace(allowed, ''));
      expect(
        strings.filter(
          ([key, text]) => text === original(key) && hasWords(text),
        ),
      ).toEqual([]);
    });
  },
);
