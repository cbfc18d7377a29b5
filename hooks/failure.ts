export { isConnectionFailure, toFailure } from '@/services/api/failure';
export type { ApiFailure, FailureCode } from '@/services/api/failure';
