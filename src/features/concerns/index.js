import { ConcernTab } from './components/ConcernTab';
import { CoverageWarning } from './components/CoverageWarning';

export const concernsFeature = {
  organizationTabs: [{ key: 'concern', order: 70, title: 'Concern tree', Component: ConcernTab }],
  organizationInfoSections: [{ key: 'coverage', order: 0, Component: CoverageWarning }],
};
