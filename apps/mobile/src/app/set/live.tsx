export { LiveRoute as default } from '@/routes/live/route';
