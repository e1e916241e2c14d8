export { ReportQueueScreen as default } from '@/components/console/reports/ReportScreens';
