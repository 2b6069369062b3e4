import { buildApp } from './app';
import { readServerConfig } from './config';
import { createSmtpMailer } from './mail/mailer';
import { openDirectoryStorage } from './media/directory-storage';
import { runMain, waitForStopSignal } from './process';
import { openPostgresStore } from './store/postgres';

runMain(async () => {
  const config = readServerConfig(process.env);
  const { TLS_CERT_FILE: cert, TLS_KEY_FILE: key } = config;
  const app = await buildApp(
    {
      store: await openPostgresStore(config.DATABASE_URL),
      mediaStorage: await openDirectoryStorage(config.MEDIA_DIR),
      mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
      clock: { now: () => new Date() },
    },
    {
      tls: cert && key && { cert, key },
      proxyAddresses: config.TLS_PROXY,
      authRequestsPerMinute: config.AUTH_REQUESTS_PER_MINUTE,
      log: { stream: process.stdout, level: 'info' },
    },
  );
  const stopSignal = waitForStopSignal();
  await app.listen({ host: config.HOST, port: config.PORT });
  await stopSignal;
  await app.close();
});
