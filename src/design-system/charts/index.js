export { BarChart } from './BarChart';
export { ChartLegend } from './ChartLegend';
export { DonutChart } from './DonutChart';
export { FunnelChart } from './FunnelChart';
export { HorizontalBarChart } from './HorizontalBarChart';
export { WaterfallChart } from './WaterfallChart';
