export { TabsLayout as default } from '@/ui/root/TabsLayout';
