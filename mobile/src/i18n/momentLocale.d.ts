// moment ships no types for its locales.
declare module 'moment/locale/zh-cn';
