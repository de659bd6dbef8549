import { inBothLanguages } from '../language';

export const hall = inBothLanguages({}, {});
