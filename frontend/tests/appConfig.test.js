import createAppConfig from '../app.config';

function readConfig(variables) {
  const environment = jest.replaceProperty(process, 'env', {
    GOOGLE_SERVICES_JSON: 'google-services.json',
    GOOGLE_SERVICE_INFO_PLIST: 'GoogleService-Info.plist',
    ...variables,
  });
  try {
    return createAppConfig();
  } finally {
    environment.restore();
  }
}

test('a release build refuses a server address that is not HTTPS', () => {
  expect(() => readConfig({ EXPO_PUBLIC_SERVER_URL: 'http://permits.example.test' })).toThrow('https://');
});

test('a build refuses a missing server address', () => {
  expect(() => readConfig({})).toThrow('EXPO_PUBLIC_SERVER_URL is not set');
});

test('a development build accepts HTTP', () => {
  const config = readConfig({ APP_VARIANT: 'development', EXPO_PUBLIC_SERVER_URL: 'http://127.0.0.1:8000/' });

  expect(config.extra.serverUrl).toBe('http://127.0.0.1:8000');
});
