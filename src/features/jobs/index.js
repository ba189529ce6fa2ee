import { JobScreen } from './JobScreen';

export const jobsFeature = {
  screens: { Job: JobScreen },
  notificationRoutes: [{ key: 'jobs', route: 'Job' }],
};
