// Metro runs a named import only when it is first used. A bare one defines the task at once.
import './tracker';

import { trackVisits } from './tracking';

trackVisits();
