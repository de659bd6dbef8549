import { inBothLanguages } from '../language';

export const care = inBothLanguages({}, {});
