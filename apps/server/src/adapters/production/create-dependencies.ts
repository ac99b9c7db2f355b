import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Configuration } from '../../configuration';
import { createLogger } from '../../logger';
import type { ServerDependencies, ServerSettings } from '../../services';
import { systemClock } from '../clock';
import { createDiskStorage } from '../disk/disk-storage';
import { createFcmSender } from '../fcm/fcm-sender';
import type { FileStorage } from '../file-storage';
import { createNominatimGeocoder } from '../nominatim/nominatim-geocoder';
import type { PushSenders } from '../push-sender';

// Adapters with large libraries are imported only when they are configured.

async function createStorage(configuration: Configuration): Promise<FileStorage> {
  const {
    S3_BUCKET: bucket,
    S3_ENDPOINT: endpoint,
    S3_ACCESS_KEY_ID: accessKeyId,
    S3_SECRET_ACCESS_KEY: secretAccessKey,
  } = configuration;
  if (bucket && endpoint && accessKeyId && secretAccessKey) {
    const { createS3Storage } = await import('../s3/s3-storage');
    return nameFailedSetting('S3_BUCKET', () =>
      createS3Storage({ bucket, endpoint, region: configuration.S3_REGION, accessKeyId, secretAccessKey }),
    );
  }
  return nameFailedSetting('STORAGE_DIRECTORY', () => createDiskStorage(configuration.STORAGE_DIRECTORY ?? ''));
}

async function createPushSenders(configuration: Configuration): Promise<PushSenders> {
  const {
    APNS_KEY_FILE: keyPath,
    APNS_KEY_ID: keyId,
    APNS_TEAM_ID: teamId,
    APNS_BUNDLE_ID: bundleId,
    FCM_SERVICE_ACCOUNT_FILE: accountPath,
  } = configuration;
  const senders: PushSenders = {};
  if (keyPath && keyId && teamId && bundleId) {
    const { createApnsSender } = await import('../apns/apns-sender');
    senders.ios = await nameFailedSetting('APNS_KEY_FILE', async () =>
      createApnsSender(bundleId, {
        token: { key: await readFile(keyPath), keyId, teamId },
        production: !configuration.APNS_SANDBOX,
      }),
    );
  }
  if (accountPath)
    senders.android = await nameFailedSetting('FCM_SERVICE_ACCOUNT_FILE', async () =>
      createFcmSender(await readFile(accountPath, 'utf8')),
    );
  return senders;
}

async function nameFailedSetting<Adapter>(
  name: keyof Configuration,
  createAdapter: () => Promise<Adapter>,
): Promise<Adapter> {
  try {
    return await createAdapter();
  } catch (error) {
    throw new Error(`${name}: ${String(error)}`, { cause: error });
  }
}

function buildSettings(configuration: Configuration, buildDirectory: string): ServerSettings {
  const limitGigabytes = configuration.COMPANY_STORAGE_LIMIT_GB;
  return {
    databaseUrl: configuration.DATABASE_URL,
    databasePoolSize: configuration.DATABASE_POOL_SIZE,
    publicUrl: configuration.PUBLIC_URL,
    jwtSecret: configuration.JWT_SECRET,
    host: configuration.HOST,
    port: configuration.PORT,
    processRole: configuration.PROCESS_ROLE,
    rateLimitPerMinute: configuration.RATE_LIMIT_PER_MINUTE,
    trustedProxies: configuration.TRUSTED_PROXIES,
    isSignUpOpen: configuration.ALLOW_SIGN_UP,
    companyStorageLimitBytes: limitGigabytes ? Math.round(limitGigabytes * 1e9) : null,
    allowPrivateWebhooks: configuration.ALLOW_PRIVATE_WEBHOOKS,
    metricsToken: configuration.METRICS_TOKEN ?? null,
    migrationsDirectory: path.join(buildDirectory, '../migrations'),
    taskWorkerPath: path.join(buildDirectory, 'task-worker.js'),
    taskMemoryLimitMegabytes: configuration.TASK_MEMORY_LIMIT_MB,
    webDirectory: path.join(buildDirectory, '../../web/dist'),
  };
}

export async function createProductionDependencies(
  configuration: Configuration,
  buildDirectory: string,
): Promise<ServerDependencies> {
  const {
    SMTP_URL: smtpUrl,
    MAIL_FROM: senderAddress,
    GEOCODER_URL: geocoderUrl,
    TIMESTAMP_AUTHORITY_URL: authorityUrl,
  } = configuration;
  return {
    settings: buildSettings(configuration, buildDirectory),
    logger: createLogger(configuration.LOG_LEVEL),
    clock: systemClock,
    storage: await createStorage(configuration),
    mailSender:
      smtpUrl && senderAddress ? (await import('../smtp/smtp-sender')).createSmtpSender(smtpUrl, senderAddress) : null,
    pushSenders: await createPushSenders(configuration),
    geocoder: geocoderUrl ? createNominatimGeocoder(geocoderUrl, configuration.PUBLIC_URL) : null,
    timestampAuthority: authorityUrl
      ? (await import('../rfc3161/rfc3161-authority')).createRfc3161Authority(authorityUrl)
      : null,
  };
}
