import { trackVisits } from './tracking';

trackVisits();
