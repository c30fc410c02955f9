export { TableScreen as default } from '@/ui/table/TableScreen';
