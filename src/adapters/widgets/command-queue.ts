import { readdir, readFile, unlink } from '@dr.pogodin/react-native-fs';
import { z } from 'zod';
import type { CommandQueue } from '@/lib/interfaces/widgets';
import { COMMAND_ACTIONS, type ShortcutCommand } from '@/lib/shortcuts/commands';
import type { Spec } from '../specs/NativeRoamleafSystem';
import { prepareSharedDirectory } from './shared-directory';

const commandSchema = z.object({
  id: z.string(),
  action: z.enum(COMMAND_ACTIONS),
  timestamp: z.number().int().positive(),
});

/** Native code writes each command to `<id>.json`, through a temporary file and a rename. */
export function createCommandQueue(system: Spec): CommandQueue {
  let directory: string | undefined;
  const getDirectory = async (): Promise<string> =>
    (directory ??= `${await prepareSharedDirectory()}/commands`);

  async function readCommand(fileName: string): Promise<ShortcutCommand[]> {
    const path = `${await getDirectory()}/${fileName}`;
    const command = parseCommand(await readFile(path, 'utf8'));
    if (command !== null && fileName === `${command.id}.json`) return [command];
    await unlink(path);
    return [];
  }

  return {
    async readCommands() {
      const fileNames = (await readdir(await getDirectory())).filter(name =>
        name.endsWith('.json'),
      );
      return (await Promise.all(fileNames.map(readCommand))).flat();
    },
    removeCommand: async id => unlink(`${await getDirectory()}/${id}.json`),
    subscribe(listener) {
      const subscription = system.onCommandQueued(listener);
      return () => subscription.remove();
    },
  };
}

function parseCommand(json: string): ShortcutCommand | null {
  try {
    return commandSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
