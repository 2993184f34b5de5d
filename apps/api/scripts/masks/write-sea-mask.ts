import { loadPolygons, writeMask } from './write-mask.js';

writeMask('sea', loadPolygons('seas'));
