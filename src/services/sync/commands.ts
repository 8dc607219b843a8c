import { attendanceCommandHandlers } from '../attendance/attendanceCommands';
import { cardCommandHandlers } from '../cards/cardCommands';
import { documentCommandHandlers } from '../documents/documentCommands';
import { inductionCommandHandlers } from '../induction/inductionCommands';
import { attendeeCommandHandlers } from '../register/attendeeCommands';
import { rollCallCommandHandlers } from '../rollCalls/rollCallCommands';
import type { UserServices } from '../session/UserServices';
import type { CommandHandler } from './CommandHandler';
import { Outbox } from './Outbox';

/** Every kind of write that goes through the outbox. The keys are stored on the phone. */
const commandHandlers = {
  ...attendanceCommandHandlers,
  ...attendeeCommandHandlers,
  ...cardCommandHandlers,
  ...documentCommandHandlers,
  ...inductionCommandHandlers,
  ...rollCallCommandHandlers,
};

type CommandKind = keyof typeof commandHandlers;

type Payloads = {
  [Kind in CommandKind]: Parameters<(typeof commandHandlers)[Kind]['send']>[0];
};

export type Command<Kinds extends CommandKind = CommandKind> = {
  [Kind in Kinds]: { kind: Kind; payload: Payloads[Kind] };
}[Kinds];

const handlersByKind: {
  [Kind in CommandKind]: CommandHandler<Payloads[Kind]>;
} = commandHandlers;

export function createOutbox(
  services: UserServices,
  saveQueryCache: () => Promise<void>,
): Outbox<Command> {
  return new Outbox<Command>({
    store: services.durableStore,
    clock: services.device.clock,
    sendCommand: <Kind extends CommandKind>({ kind, payload }: Command<Kind>) =>
      handlersByKind[kind].send(payload, services),
    saveResults: saveQueryCache,
    cleanUpCommand: async <Kind extends CommandKind>({
      kind,
      payload,
    }: Command<Kind>) => handlersByKind[kind].cleanUp?.(payload, services),
  });
}
