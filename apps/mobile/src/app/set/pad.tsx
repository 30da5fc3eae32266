export { PadRoute as default } from '@/routes/pad/route';
