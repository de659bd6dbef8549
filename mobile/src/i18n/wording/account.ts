import { inBothLanguages } from '../language';

export const account = inBothLanguages({}, {});
