export { MeTab } from './me/MeTab';
export { StartingPointRows } from './recall/StartingPoint';
export { lastActiveText } from './report/lastActive';
export { ReportScreen } from './report/ReportScreen';
export { gameHeading } from './statistics/gameText';
export { StatisticsScreen } from './statistics/StatisticsScreen';
export { badgeTitle } from './strings';
