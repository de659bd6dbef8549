export { account } from './account';
export { care } from './care';
export { common } from './common';
export { conversations } from './conversations';
export { hall } from './hall';
export { records } from './records';
export { uploads } from './uploads';
export { visit } from './visit';
