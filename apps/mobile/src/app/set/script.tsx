export { ScriptRoute as default } from '@/routes/script/route';
