export { ScansScreen as default } from '@/ui/scans/ScansScreen';
