export { SetsRoute as default } from '@/routes/sets/route';
