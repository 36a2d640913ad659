import createConfig from '../app.config';

const evaluateConfig = (environment) => {
  jest.replaceProperty(process, 'env', environment);
  return createConfig({ config: { name: 'Snug' } });
};

afterEach(() => jest.restoreAllMocks());

test.each([undefined, ' '])(
  'a release build with the key %j fails and names the setting',
  (key) => {
    expect(() => evaluateConfig({ NODE_ENV: 'production', SNUG_MEALDB_API_KEY: key })).toThrow(
      'SNUG_MEALDB_API_KEY is not set',
    );
  },
);

test('a release build embeds the key', () => {
  expect(evaluateConfig({ NODE_ENV: 'production', SNUG_MEALDB_API_KEY: '12345' })).toEqual({
    name: 'Snug',
    extra: { mealDbApiKey: '12345' },
  });
});

test('a debug build needs no key and gets no default', () => {
  expect(evaluateConfig({ NODE_ENV: 'development' }).extra.mealDbApiKey).toBeUndefined();
});
