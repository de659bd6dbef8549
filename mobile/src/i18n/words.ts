/** All of the app's wording, in the phone's language. Each subject's table is built when it is first read. */
export * as words from './wording';
