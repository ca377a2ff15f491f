import { vi } from 'vitest';
import type { BuiltInstance } from '../support/built-instance.js';
import type { Deployment } from '../support/deployment.js';
import type { History } from './history.js';

export const INSTANCE_NAMES = ['spotlot_first', 'spotlot_second'];

const SETTINGS = {
  LOG_LEVEL: 'error',
  DATABASE_POOL_SIZE: '8',
  SIGNUPS_PER_HOUR: '1000000',
};

interface RunningInstance extends BuiltInstance {
  pendingRequestCount: number;
}

/** The built instances of one deployment. PostgreSQL knows each by its `application_name`. */
export class Cluster {
  private readonly instancesByName = new Map<string, RunningInstance>();

  constructor(
    private readonly deployment: Deployment,
    private readonly history: History,
  ) {}

  listRunningInstances(): RunningInstance[] {
    return [...this.instancesByName.values()];
  }

  async startInstance(name: string, settingOverrides = {}): Promise<void> {
    const settings = { ...SETTINGS, ...settingOverrides, PGAPPNAME: name };
    const instance = await this.deployment.startInstance(settings);
    this.instancesByName.set(name, { ...instance, pendingRequestCount: 0 });
  }

  /** Resolves once its database sessions have ended. Throws if the process had crashed. */
  async stopInstance(name: string, signal: 'SIGKILL' | 'SIGTERM'): Promise<void> {
    const instance = this.instancesByName.get(name);
    this.instancesByName.delete(name);
    if (signal === 'SIGKILL' && instance.pendingRequestCount > 0) {
      this.history.recordFault('SIGKILL with requests in flight');
    }
    const exitCode = await instance.stop(signal);
    if (exitCode !== null && exitCode !== 0) {
      throw new Error(`${name} exited with code ${exitCode}:\n${await instance.readLog()}`);
    }
    await vi.waitUntil(async () => (await this.querySessions(name, 'pid')).length === 0, 60_000);
  }

  async terminateConnections(name: string): Promise<void> {
    const sessions = await this.querySessions(name, 'xact_start, pg_terminate_backend(pid)');
    const transactionCount = sessions.filter(session => session.xact_start !== null).length;
    this.history.recordFault('connection terminated in a transaction', transactionCount);
  }

  /** Matches only the named instance's sessions in this deployment's database. */
  private async querySessions(name: string, selectList: string) {
    const { rows } = await this.deployment.db.$client.query(
      `select ${selectList} from pg_stat_activity
       where datname = current_database() and application_name = $1`,
      [name],
    );
    return rows;
  }
}
