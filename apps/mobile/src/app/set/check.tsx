export { CheckRoute as default } from '@/routes/check/route';
