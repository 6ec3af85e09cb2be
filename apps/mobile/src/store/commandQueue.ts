import { createSelector, createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';

import { isWorthRetrying, toProblem, type Problem } from '../lib/problem';
import { selectOnline } from './connection';
import { startSyncLoop, type SyncRun } from './syncLoop';
import type { AppThunk, Listen, RootState } from './types';

export interface QueuedCommand {
  id: string;
  kind: string;
  subject: string;
  input: unknown;
}

/** What the person has done and the server has yet to hear, oldest first. It survives a restart. */
export const commandQueueSlice = createSlice({
  name: 'commandQueue',
  initialState: [] as QueuedCommand[],
  reducers: {
    commandQueued(queue, { payload }: PayloadAction<QueuedCommand>) {
      const last = queue.filter(({ subject }) => subject === payload.subject).at(-1);
      const isSecondTap = last?.kind === payload.kind && JSON.stringify(last.input) === JSON.stringify(payload.input);
      if (!isSecondTap) queue.push(payload);
    },
    commandFinished: (queue, { payload }: PayloadAction<string>) => queue.filter(({ id }) => id !== payload),
  },
});

const { commandQueued, commandFinished } = commandQueueSlice.actions;

interface CommandDefinition<Input> {
  /** Stored with each command, as its input is. Changing either needs a migration. */
  kind: string;
  /** Commands about one subject, such as a ping, reach the server in the order in which they were made. */
  subjectOf(input: Input): string;
  /** Sends it, and stores the reply. It is sent again after a lost reply, so the server must ignore a repeat. */
  send(input: Input): AppThunk<Promise<unknown>>;
  /** Tells the person that the server said no. The command has left the queue. */
  refused(input: Input, problem: Problem): AppThunk;
}

export interface OfflineCommand<Input> extends CommandDefinition<Input> {
  /** The action that sends it now, or as soon as the connection is back. */
  queue(input: Input): PayloadAction<QueuedCommand>;
  selectWaiting(state: RootState): Input[];
}

/** Defines a command that can be made offline. List it in `listeners.ts`. */
export function offlineCommand<Input>(definition: CommandDefinition<Input>): OfflineCommand<Input> {
  const { kind, subjectOf } = definition;
  return {
    ...definition,
    queue: (input) => commandQueued({ id: nanoid(), kind, subject: subjectOf(input), input }),
    selectWaiting: createSelector([(state: RootState) => state.unconfirmed.commands], (queue) =>
      queue.filter((command) => command.kind === kind).map(({ input }) => input as Input),
    ),
  };
}

/** A command on which the server fails holds back its own subject, and no other. */
async function sendWaiting(
  definitions: CommandDefinition<unknown>[],
  { dispatch, getState, pause }: SyncRun,
): Promise<void> {
  const heldBack = new Map<string, Problem>();
  while (selectOnline(getState())) {
    const command = getState().unconfirmed.commands.find(({ subject }) => !heldBack.has(subject));
    if (!command) break;
    const definition = definitions.find(({ kind }) => kind === command.kind);
    if (!definition) throw new Error(`The command ${command.kind} is not listed`);
    const problem = await pause(dispatch(definition.send(command.input)).then(() => undefined, toProblem));
    if (problem && isWorthRetrying(problem)) {
      if (problem.code !== 'SERVER_ERROR') throw problem;
      heldBack.set(command.subject, problem);
    } else {
      dispatch(commandFinished(command.id));
      if (problem) dispatch(definition.refused(command.input, problem));
    }
  }
  const [problem] = heldBack.values();
  if (problem) throw problem;
}

export const listenForQueuedCommands =
  (definitions: CommandDefinition<unknown>[]) =>
  (listen: Listen): void =>
    startSyncLoop(listen, { isDue: commandQueued.match, run: (run) => sendWaiting(definitions, run) });
