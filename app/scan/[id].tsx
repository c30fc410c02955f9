export { ReviewScreen as default } from '@/ui/review/ReviewScreen';
