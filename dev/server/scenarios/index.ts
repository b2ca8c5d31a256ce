export { CATALOGUE_SCENARIOS } from './catalogue';
export { CLOCK_SCENARIOS, setClock } from './clock';
