export { default as LogDetailScreen } from './LogDetailScreen';
export { default as LogScreen } from './LogScreen';
