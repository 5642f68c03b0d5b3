import type {Actor} from '../authorization/actor.js';
import type {GetMessage} from '../dashboard/publisher.js';
import type {DashboardMessage} from '../dashboard/schemas.js';

type Subscriber = {
  id: string;
  data: {
    actor: Actor;
    dashboardJsonByKind?: Partial<Record<DashboardMessage['kind'], string>>;
  };
};

type Batch = {socketIds: string[]; messages: DashboardMessage[]};

/**
 * Groups the subscribers by their changed messages, so that each group shares one encoded packet
 * and each socket gets one write. Records the messages as sent in `dashboardJsonByKind`.
 */
export function groupCountsBatches(
  subscribers: Subscriber[],
  messageGetters: GetMessage[],
): Batch[] {
  const jsonByMessage = new Map<DashboardMessage, string>();
  // Indexes keep a batch's key short.
  const indexByJson = new Map<string, number>();
  const batchesByKey = new Map<string, Batch>();

  for (const {id, data} of subscribers) {
    const sentJsonByKind = (data.dashboardJsonByKind ??= {});
    const messages: DashboardMessage[] = [];
    let key = '';
    for (const message of messageGetters.flatMap(
      getMessage => getMessage(data.actor) ?? [],
    )) {
      const json = jsonByMessage.get(message) ?? JSON.stringify(message);
      jsonByMessage.set(message, json);
      if (json !== sentJsonByKind[message.kind]) {
        sentJsonByKind[message.kind] = json;
        const index = indexByJson.get(json) ?? indexByJson.size;
        indexByJson.set(json, index);
        key += `${index} `;
        messages.push(message);
      }
    }
    if (messages.length > 0) {
      const batch = batchesByKey.get(key) ?? {socketIds: [], messages};
      batchesByKey.set(key, batch);
      batch.socketIds.push(id);
    }
  }
  return [...batchesByKey.values()];
}
