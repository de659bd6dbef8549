export { Backend, callerFor } from '../../../../e2e/support/backend';
export { startNetwork } from '../../../../e2e/support/network';
export { startServerProcess } from '../../../../e2e/support/serverProcess';
