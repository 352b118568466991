import en from './en.json';
import fr from './fr.json';
import pt from './pt.json';

// What Permit display shows to an official. South Africa is never a destination.
const OFFICIAL_KEY_PATTERNS = [
  /^languageName$/,
  /^permit\./,
  /^permitTypes\.\w+\.name$/,
  /^countries\.(?!ZA)/,
  /^route\.(samePost|differentPosts)$/,
  /^common\.lastUpdated$/,
  /^dates\.(today|yesterday|months\.)/,
];

/** Returns the `[key, text]` pairs of a nested resource, with dotted keys. */
function flattenResource(resource, keyPrefix = '') {
  return Object.entries(resource).flatMap(([name, value]) =>
    typeof value === 'string' ? [[keyPrefix + name, value]] : flattenResource(value, `${keyPrefix}${name}.`),
  );
}

function getPlaceholdersByKey(entries) {
  return Object.fromEntries(entries.map(([key, text]) => [key, (text.match(/{{\w+}}/g) ?? []).sort()]));
}

const officialEntries = flattenResource(en).filter(([key]) =>
  OFFICIAL_KEY_PATTERNS.some((pattern) => pattern.test(key)),
);

describe.each([
  ['pt', pt],
  ['fr', fr],
])('%s', (_language, resource) => {
  test('holds exactly the keys that an official reads', () => {
    const keys = flattenResource(resource).map(([key]) => key);

    expect(keys.sort()).toEqual(officialEntries.map(([key]) => key).sort());
  });

  test('keeps the placeholders of the English text', () => {
    expect(getPlaceholdersByKey(flattenResource(resource))).toEqual(getPlaceholdersByKey(officialEntries));
  });
});
