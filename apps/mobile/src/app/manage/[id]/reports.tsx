export { WineryReportsScreen as default } from '@/components/console/reports/ReportScreens';
