import 'react-native-get-random-values';

import { v4 as generateUuid } from 'uuid';

// Hermes has no `crypto`, and ical-generator calls `randomUUID` for every event. The options
// argument keeps uuid from delegating to `crypto.randomUUID`, which would recurse.
Object.assign(crypto, { randomUUID: () => generateUuid({}) });
