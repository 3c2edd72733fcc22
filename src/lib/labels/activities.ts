/** The editable fields of an activity. A new activity has no `id`. */
export interface ActivityDraft {
  id?: string;
  name: string;
  symbol: string;
  color: string;
}
