export { CREDITS } from './credits';
export { LIBRARY } from './library';
