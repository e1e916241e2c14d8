export { WineryConsole as default } from '@/components/console/WineryConsole';
