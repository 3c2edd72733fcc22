export type JournalRouteParams = {
  TravelogueEditor: { travelogueId: string };
};
