import { inBothLanguages } from '../language';

export const visit = inBothLanguages({}, {});
