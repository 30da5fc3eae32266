export { UnknownRoute as default } from '@/routes/unknown/route';
