export const VIEWS = ['sites', 'people', 'dates'] as const;
export type ViewName = (typeof VIEWS)[number];
