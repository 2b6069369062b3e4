import { readServerConfig } from '~/server/config';

const SETTINGS = {
  DATABASE_URL: 'postgres://localhost/lozana',
  MEDIA_DIR: 'data',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'no-reply@lozana.test',
};

test('the server listens on loopback by default', () => {
  expect(readServerConfig(SETTINGS)).toMatchObject({ HOST: '127.0.0.1', PORT: 4000 });
});

test('every missing setting is named at once', () => {
  expect(() => readServerConfig({ MEDIA_DIR: ' ' })).toThrow(
    /DATABASE_URL.*\n.*MEDIA_DIR.*\n.*SMTP_URL.*\n.*MAIL_FROM/,
  );
});

test.each(['0.0.0.0', '::', '127.0.0.1.example.test'])('plain HTTP on %s is refused', (HOST) => {
  expect(() => readServerConfig({ ...SETTINGS, HOST })).toThrow('beyond loopback');
});

test('a declared TLS proxy allows listening beyond loopback', () => {
  expect(
    readServerConfig({ ...SETTINGS, HOST: '0.0.0.0', TLS_PROXY: '192.0.2.0/24, ::1' }).TLS_PROXY,
  ).toEqual(['192.0.2.0/24', '::1']);
});

test('a certificate without its key is refused', () => {
  expect(() => readServerConfig({ ...SETTINGS, TLS_CERT_FILE: __filename })).toThrow(
    'together with TLS_KEY_FILE',
  );
});
