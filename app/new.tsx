export { NewScanScreen as default } from '@/ui/newScan/NewScanScreen';
