import common from './common.json';
import onboarding from './onboarding.json';
import recording from './recording.json';
import timeline from './timeline.json';

export const en = { common, onboarding, recording, timeline };
