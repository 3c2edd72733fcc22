import {
  MAXIMUM_ACTIVITY_NAME_LENGTH,
  MAXIMUM_PLACE_NAME_LENGTH,
  MAXIMUM_TAG_NAME_LENGTH,
} from './limits';
import { getTagNameKey, type TagKind } from './tags';

export type NameProblem = 'empty' | 'tooLong' | 'duplicate';

export interface NameRule {
  maximumLength: number;
  takenNames: string[];
}

interface NamedRecord {
  id: string;
  name: string;
}

/** Two places may share a name, as the branches of a shop do. */
export const PLACE_NAME_RULE: NameRule = {
  maximumLength: MAXIMUM_PLACE_NAME_LENGTH,
  takenNames: [],
};

/** `ownId` is the activity being edited, whose current name is not a duplicate. */
export function getActivityNameRule(activities: NamedRecord[], ownId?: string): NameRule {
  return {
    maximumLength: MAXIMUM_ACTIVITY_NAME_LENGTH,
    takenNames: activities.filter(({ id }) => id !== ownId).map(({ name }) => name),
  };
}

/** `ownId` is the tag being edited, whose current name is not a duplicate. */
export function getTagNameRule(
  tags: (NamedRecord & { kind: TagKind })[],
  kind: TagKind,
  ownId?: string,
): NameRule {
  return {
    maximumLength: MAXIMUM_TAG_NAME_LENGTH,
    takenNames: tags.filter(tag => tag.kind === kind && tag.id !== ownId).map(({ name }) => name),
  };
}

export function findNameProblem(name: string, rule: NameRule): NameProblem | null {
  // Counts code points, as SQLite's length() does.
  const length = [...name.trim()].length;
  if (length === 0) return 'empty';
  if (length > rule.maximumLength) return 'tooLong';
  return rule.takenNames.map(getTagNameKey).includes(getTagNameKey(name)) ? 'duplicate' : null;
}

/** Returns `name` trimmed, or throws if it breaks `rule`. */
export function parseName(name: string, rule: NameRule): string {
  const problem = findNameProblem(name, rule);
  if (problem !== null) throw new Error(`Invalid name=${JSON.stringify(name)}: ${problem}`);
  return name.trim();
}
