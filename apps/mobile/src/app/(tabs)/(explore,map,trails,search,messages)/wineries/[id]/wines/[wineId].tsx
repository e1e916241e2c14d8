export { WineScreen as default } from '@/components/wine/WineScreen';
