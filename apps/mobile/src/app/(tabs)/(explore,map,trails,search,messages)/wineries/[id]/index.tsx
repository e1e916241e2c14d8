export { WineryScreen as default } from '@/components/winery/WineryScreen';
