export { exportWebApp as default } from './stack';
