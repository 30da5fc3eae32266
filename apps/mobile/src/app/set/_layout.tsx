export { WorkspaceRoute as default } from '@/routes/workspace/route';
