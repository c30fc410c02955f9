export { ProcessingScreen as default } from '@/ui/processing/ProcessingScreen';
