export { MeTab } from './me/MeTab';
export { lastActiveText } from './report/lastActive';
export { ReportScreen } from './report/ReportScreen';
export { StatisticsScreen } from './statistics/StatisticsScreen';
export { badgeTitle } from './strings';
