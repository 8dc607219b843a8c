import { createRequiredContext } from '../../utils/createRequiredContext';
import type { Command } from '../sync/commands';
import type { Outbox } from '../sync/Outbox';
import type { UserServices } from './UserServices';

export interface Session extends UserServices {
  outbox: Outbox<Command>;
  /** Starts sending the outbox and saving the query cache. Returns a function that stops both. */
  start(): () => void;
  /** Clears the user's tokens, read caches and downloads. Unsent work stays for their next log-in. */
  logOut(): Promise<void>;
  /** Removes what `logOut` keeps, for an account that no longer exists. */
  eraseUnsentWork(): Promise<void>;
}

export const [SessionContext, useSession] =
  createRequiredContext<Session>('SessionContext');
