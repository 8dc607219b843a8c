import type { UserServices } from '../session/UserServices';

/** Sends one kind of outbox command. `Payload` is stored as JSON. */
export interface CommandHandler<Payload> {
  /**
   * Sends the request, then writes its result to the query cache. The item leaves the outbox when
   * this resolves, so a screen would briefly lose the change if the cache did not have it yet.
   */
  send(payload: Payload, services: UserServices): Promise<void>;
  cleanUp?(payload: Payload, services: UserServices): Promise<void>;
}
