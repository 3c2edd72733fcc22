export const COMMAND_ACTIONS = ['startVisit', 'endVisit'] as const;
export type CommandAction = (typeof COMMAND_ACTIONS)[number];

/** `needsPlace` waits for the user, who turns it into `applied` or `discarded`. */
export const COMMAND_OUTCOMES = ['applied', 'noOpenVisit', 'needsPlace', 'discarded'] as const;
export type CommandOutcome = (typeof COMMAND_OUTCOMES)[number];

export interface ShortcutCommand {
  id: string;
  action: CommandAction;
  /** When the user ran the shortcut, in UTC milliseconds. */
  timestamp: number;
}
