import { createAlarmStore, type AlarmStore } from '@/utils/alarms/alarmStore';
import { createMenuStore, type MenuStore } from '@/utils/menu/menuStore';
import { PANEL_DEFINITIONS } from '@/utils/panel/panelLayout';
import {
  createConnection,
  type ConnectionOptions,
  type ManagedConnection,
} from '@/utils/session/managedConnection';
import { createSessionClock } from '@/utils/session/sessionClock';
import { createTrendStore, type TrendStore } from '@/utils/trends/trendStore';
import type { WriteLogStore } from '@/utils/writes/writeLogStore';
import { createWriter, type Writer } from '@/utils/writes/writer';

/** Everything that exists from the choice of a target until Disconnect, in memory only. */
export type Session = {
  connection: ManagedConnection;
  alarmStore: AlarmStore;
  menuStore: MenuStore;
  trendStore: TrendStore;
  writer: Writer;
};

type SessionOptions = Omit<ConnectionOptions, 'clock'> & { writeLogStore: WriteLogStore };

export function createSession({ writeLogStore, ...connectionOptions }: SessionOptions): Session {
  const clock = createSessionClock();
  const connection = createConnection({ ...connectionOptions, clock });
  connection.subscribeVariables(PANEL_DEFINITIONS.map((definition) => definition.id));
  const trendStore = createTrendStore(connection);

  return {
    connection,
    alarmStore: createAlarmStore(connection, clock),
    menuStore: createMenuStore(connection),
    trendStore,
    writer: createWriter({ connection, writeLogStore, addMarker: trendStore.addMarker }),
  };
}
