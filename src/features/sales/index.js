import { OverviewTab } from './components/detail/OverviewTab';
import { TimelineTab } from './components/detail/TimelineTab';
import { ActivitySaleField } from './components/extensions/ActivitySaleField';
import { CreateSaleAction, LostReasonsAdminRow } from './components/extensions/menuRows';
import { ContactSalesTab, OrganizationSalesTab } from './components/extensions/RelationSalesTab';
import {
  BriefSalesSection,
  HomeSalesSection,
  SaleSearchResults,
} from './components/extensions/sections';
import { ProposalsTab } from './components/proposal/ProposalsTab';
import { salesEntities } from './entities';
import { ExchangeRatesScreen } from './screens/ExchangeRatesScreen';
import { LostReasonsScreen } from './screens/LostReasonsScreen';
import { ProductEditorScreen } from './screens/ProductEditorScreen';
import { ProductsScreen } from './screens/ProductsScreen';
import { ProposalDetailScreen } from './screens/ProposalDetailScreen';
import { ProposalEditorScreen } from './screens/ProposalEditorScreen';
import { SaleDetailScreen } from './screens/SaleDetailScreen';
import { SaleEditorScreen } from './screens/SaleEditorScreen';
import { SalesBreakdownScreen } from './screens/SalesBreakdownScreen';
import { SalesMovementScreen } from './screens/SalesMovementScreen';
import { SalesScreen } from './screens/SalesScreen';
import { SalesStatisticsScreen } from './screens/SalesStatisticsScreen';
import { SalesTargetsScreen } from './screens/SalesTargetsScreen';

export { OptionChip } from './components/FilterChips';
export { ChartCard } from './components/reports/ChartCard';
export { PeriodChip } from './components/reports/PeriodChip';
export { ReportScrollView } from './components/reports/ReportScrollView';
export { ResultTiles } from './components/reports/ResultTiles';
export { FunnelCard, MonthsCard } from './components/reports/statisticsCards';
export { SaleRow } from './components/SaleRow';
export { useReportScope } from './hooks/useReportScope';
export { useUserNames } from './hooks/useUserNames';
export { useSalesStatistics } from './queries/reports';
export { buildStatisticsTable } from './rules/reportTables';
export { STAGE_OPTIONS } from './rules/stages';

export const salesFeature = {
  entities: salesEntities,
  tabs: [
    {
      key: 'Sales',
      title: 'Sales',
      icon: 'chart-timeline-variant',
      order: 40,
      Component: SalesScreen,
    },
  ],
  screens: {
    SaleDetail: SaleDetailScreen,
    SaleEditor: SaleEditorScreen,
    ProposalDetail: ProposalDetailScreen,
    ProposalEditor: ProposalEditorScreen,
    SalesBreakdown: SalesBreakdownScreen,
    SalesMovement: SalesMovementScreen,
    SalesStatistics: SalesStatisticsScreen,
    SalesTargets: SalesTargetsScreen,
    Products: ProductsScreen,
    ProductEditor: ProductEditorScreen,
    ExchangeRates: ExchangeRatesScreen,
    LostReasons: LostReasonsScreen,
  },
  links: { SaleDetail: 'sales/:id' },
  saleTabs: [
    { key: 'overview', order: 0, title: 'Overview', Component: OverviewTab },
    { key: 'timeline', order: 10, title: 'Timeline', Component: TimelineTab },
    { key: 'proposal', order: 20, title: 'Proposal', Component: ProposalsTab },
  ],
  contactTabs: [{ key: 'sales', order: 20, title: 'Sales', Component: ContactSalesTab }],
  organizationTabs: [{ key: 'sales', order: 20, title: 'Sales', Component: OrganizationSalesTab }],
  homeSections: [{ key: 'sales', order: 30, Component: HomeSalesSection }],
  searchSections: [{ key: 'sales', order: 30, Component: SaleSearchResults }],
  briefSections: [{ key: 'sales', order: 10, Component: BriefSalesSection }],
  activityFormFields: [{ key: 'sale', order: 10, Component: ActivitySaleField }],
  createActions: [{ key: 'sale', order: 50, Component: CreateSaleAction }],
  adminRows: [{ key: 'lostReasons', order: 50, Component: LostReasonsAdminRow }],
};
