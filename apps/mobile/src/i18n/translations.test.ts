import { LANGUAGES } from './languages';
import { translations } from './translations';

function flattenMessages(node: unknown, path = ''): [key: string, message: string][] {
  if (typeof node === 'string') return [[path, node]];
  return Object.entries(node as object).flatMap(([key, child]) =>
    flattenMessages(child, `${path}.${key}`),
  );
}

function listPlaceholdersByKey(node: unknown): Record<string, string[]> {
  return Object.fromEntries(
    flattenMessages(node).map(([key, message]) => [key, (message.match(/{{.+?}}/g) ?? []).sort()]),
  );
}

describe.each(LANGUAGES)('the %s translation', (language) => {
  const messages = flattenMessages(translations[language]);

  it('has the keys and placeholders of the English one', () => {
    expect(listPlaceholdersByKey(translations[language])).toEqual(
      listPlaceholdersByKey(translations.en),
    );
  });

  it('has no empty message', () => {
    expect(messages.filter(([, message]) => message.trim() === '')).toEqual([]);
  });

  it('has a plural form for each singular form', () => {
    const listStems = (suffix: string) =>
      messages.flatMap(([key]) => (key.endsWith(suffix) ? key.slice(0, -suffix.length) : []));
    expect(listStems('_other').sort()).toEqual(listStems('_one').sort());
  });
});
