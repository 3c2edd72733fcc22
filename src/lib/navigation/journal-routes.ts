export type JournalRouteParams = {
  TravelogueEditor: { travelogueId: string };
  TravelogueShare: { travelogueId: string };
};
