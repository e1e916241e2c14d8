export { StopNotesScreen as default } from '@/components/trail/editor/StopNotesScreen';
