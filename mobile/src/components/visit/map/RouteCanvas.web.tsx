export { RouteSketch as RouteCanvas } from './RouteSketch';
