import type { FakeDependencies } from '../../fakes/dependencies';

/** What each feature needs to add its browser stand-ins and its part of the demo to the phone. */
export interface PreviewSetup {
  phone: FakeDependencies;
  parameters: URLSearchParams;
  /** `newDemo` has just recorded the demo history; `savedDemo` reopens it after a reload. */
  scenario: 'empty' | 'newDemo' | 'savedDemo';
}
