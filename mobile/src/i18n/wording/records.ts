import { inBothLanguages } from '../language';

export const records = inBothLanguages({}, {});
