export { SectionScreen as default } from '@/components/console/SectionScreen';
