export { InviteCode } from '@/components/InviteCode';
export { default as AdminScreen } from './AdminScreen';
export { default as ScorecardScreen } from './drills/ScorecardScreen';
export { default as StaffImportScreen } from './import/StaffImportScreen';
