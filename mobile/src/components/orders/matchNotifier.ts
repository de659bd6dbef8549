export { systemNotifier as matchNotifier } from '@/src/services/push/systemNotifier';
