export { systemNotifier as phoneNotifier } from '@/src/services/push/systemNotifier';
