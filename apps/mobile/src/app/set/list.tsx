export { ListRoute as default } from '@/routes/list/route';
