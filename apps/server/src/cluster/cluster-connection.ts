import { EventEmitter } from 'node:events';
import { ApiError } from '@project-documentation/domain';
import pg from 'pg';
import type { Logger } from 'pino';
import { CLUSTER_CHANNEL, type ClusterMessage } from './cluster-messages';

const RECONNECT_DELAY_MS = 500;

/**
 * This process's one long-lived database session. It receives cluster messages and holds advisory locks, which
 * PostgreSQL releases when the process dies. After `disconnect`, messages were missed and all locks are lost.
 */
export class ClusterConnection extends EventEmitter<{ message: [ClusterMessage]; connect: []; disconnect: [] }> {
  private client: pg.Client | null = null;
  private reconnectTimer: NodeJS.Timeout | undefined;
  private isClosed = false;
  private readonly lockNames = new Set<string>();

  constructor(
    private readonly databaseUrl: string,
    private readonly logger: Logger,
  ) {
    super();
    // Every open upload adds listeners.
    this.setMaxListeners(0);
  }

  get isConnected(): boolean {
    return this.client !== null;
  }

  async connect(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.databaseUrl,
      keepAlive: true,
      pipeline: true,
      connectionTimeoutMillis: 5_000,
    });
    client.on('error', (error) => this.logger.warn({ error }, 'cluster connection lost'));
    client.on('notification', ({ payload }) => this.emit('message', JSON.parse(payload ?? '') as ClusterMessage));
    try {
      await client.connect();
      await client.query(`listen ${CLUSTER_CHANNEL}`);
    } catch (error) {
      this.logger.warn({ error }, 'cluster connection failed');
      void client.end();
      return this.scheduleReconnect();
    }
    if (this.isClosed) return client.end();
    client.on('end', () => {
      this.client = null;
      this.emit('disconnect');
      this.scheduleReconnect();
    });
    this.client = client;
    this.emit('connect');
  }

  /** Returns false while any process, including this one, holds the lock. */
  async tryLock(name: string): Promise<boolean> {
    // PostgreSQL would grant the same lock to one session repeatedly.
    if (this.lockNames.has(name)) return false;
    this.lockNames.add(name);
    const result = await this.client
      ?.query<{ locked: boolean }>('select pg_try_advisory_lock(hashtextextended($1, 0)) as locked', [name])
      .catch(() => undefined);
    const isLocked = result?.rows[0]?.locked === true;
    if (!isLocked) this.lockNames.delete(name);
    if (!result) throw new ApiError('service_unavailable', 'the database is unavailable');
    return isLocked;
  }

  async releaseLock(name: string): Promise<void> {
    this.lockNames.delete(name);
    // The statement fails only when the session is lost, which releases the lock too.
    await this.client?.query('select pg_advisory_unlock(hashtextextended($1, 0))', [name]).catch(() => undefined);
  }

  async close(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.reconnectTimer);
    await this.client?.end();
  }

  private scheduleReconnect(): void {
    if (!this.isClosed) this.reconnectTimer = setTimeout(() => void this.connect(), RECONNECT_DELAY_MS);
  }
}
