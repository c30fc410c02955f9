export { ExportScreen as default } from '@/ui/export/ExportScreen';
